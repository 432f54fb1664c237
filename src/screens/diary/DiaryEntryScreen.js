import { useTranslation } from 'react-i18next';

import { DraftList } from '../../components/diary/DraftList';
import { EntryActions } from '../../components/diary/EntryActions';
import { EntryArticle } from '../../components/diary/EntryArticle';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ROUTES } from '../../constants/routes';
import { useChild } from '../../hooks/useChildren';
import { useGetDiaryDraftsQuery, useGetDiaryEntryQuery } from '../../store/diaryEndpoints';

export function DiaryEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { childId, entryId } = route.params;
  const child = useChild(childId);
  const entryQuery = useGetDiaryEntryQuery(entryId);
  const draftsQuery = useGetDiaryDraftsQuery();
  const drafts = draftsQuery.data?.filter((draft) => draft.entryId === entryId) ?? [];
  const title = t('tabs.diary');

  function openPhoto(photoIndex) {
    navigation.navigate(ROUTES.photoViewer, { entryId, photoIndex });
  }

  // `entry` is null during the closing transition that follows its deletion.
  return (
    <QueryScreen query={entryQuery} title={title}>
      {(entry) => (
        <Screen
          header={<ScreenHeader title={title} actions={entry && <EntryActions entry={entry} />} />}
        >
          <DraftList query={draftsQuery} drafts={drafts} />
          {entry && <EntryArticle child={child} entry={entry} onOpenPhoto={openPhoto} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
