import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { getExcerpt } from '../../domain/diarySearch';
import { formatFullDate } from '../../i18n/formatDate';
import { formatEntryPhotoCount } from '../../i18n/formatDiaryEntry';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { Notice } from '../Notice';
import { EntryRow } from './EntryRow';

function DraftRow({ draft: { childId, entryId, content } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = content.title.trim() || getExcerpt(content.body) || formatFullDate(content.date);
  const summary = joinWithDot([text, formatEntryPhotoCount(content)]);

  return (
    <EntryRow
      aria-label={`${t('diary.continueDraft')}, ${summary}`}
      photos={content.photos}
      icon="pencil-outline"
      title={t('diary.continueDraft')}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(ROUTES.diaryForm, { childId, entryId })}
    >
      <AppText variant="label" color="textMuted" numberOfLines={2}>
        {summary}
      </AppText>
    </EntryRow>
  );
}

/** Lists `drafts`, which the caller selects from `query`. Renders nothing if there are none. */
export function DraftList({ query, drafts }) {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <Notice
        message={t('diary.errors.draftsNotLoaded')}
        actionLabel={t('diary.reloadDrafts')}
        onAction={query.refetch}
      />
    );
  }
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListCard borderAccent="primary">
      {drafts.map((draft) => (
        <DraftRow key={draft.entryId} draft={draft} />
      ))}
    </ListCard>
  );
}
