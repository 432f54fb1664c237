import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { DiaryIllustration } from '../../components/diary/DiaryIllustration';
import { DraftList } from '../../components/diary/DraftList';
import { EntryList } from '../../components/diary/EntryList';
import { SearchHeader } from '../../components/diary/SearchHeader';
import { SearchIllustration } from '../../components/diary/SearchIllustration';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { ROUTES } from '../../constants/routes';
import { useActiveChild } from '../../hooks/useChildren';
import {
  useGetDiaryDraftsQuery,
  useGetDiaryEntriesInfiniteQuery,
} from '../../store/diaryEndpoints';

function DiaryHeader({ onSearch, onExport }) {
  const { t } = useTranslation();

  const actions = (
    <>
      <IconButton isRaised icon="magnify" label={t('diary.search')} onPress={onSearch} />
      <IconButton isRaised icon="tray-arrow-up" label={t('diary.export')} onPress={onExport} />
    </>
  );
  return <TabHeader title={t('tabs.diary')} actions={actions} />;
}

function EmptyDiary({ child, searchText, onAddEntry }) {
  const { t } = useTranslation();

  if (searchText) {
    return (
      <EmptyState
        illustration={<SearchIllustration />}
        title={t('diary.noResultsTitle')}
        message={t('diary.noResultsMessage', { name: child.name, searchText })}
      />
    );
  }
  return (
    <EmptyState
      illustration={<DiaryIllustration />}
      title={t('diary.emptyTitle', { name: child.name })}
      message={t('diary.emptyMessage')}
      actionLabel={t('diary.emptyAction')}
      onAction={onAddEntry}
    />
  );
}

function ChildDiary({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Null while the search field is closed.
  const [searchInput, setSearchInput] = useState(null);
  const isSearchOpen = searchInput !== null;
  const searchText = searchInput?.trim() ?? '';
  const query = useGetDiaryEntriesInfiniteQuery({ childId: child.id, searchText });
  // Unlike `currentData`, `data` keeps the previous results while the next search runs.
  const entries = query.data?.pages.flatMap((page) => page.rows) ?? [];
  const draftsQuery = useGetDiaryDraftsQuery();
  const drafts = draftsQuery.data?.filter((draft) => draft.childId === child.id) ?? [];
  const hasDraftList = !searchText && (drafts.length > 0 || draftsQuery.isError);

  const addEntry = () => navigation.navigate(ROUTES.diaryForm, { childId: child.id });
  const openExport = () => navigation.navigate(ROUTES.diaryExport, { childId: child.id });
  const closeSearch = () => setSearchInput(null);

  const header = isSearchOpen ? (
    <SearchHeader searchText={searchInput} onChange={setSearchInput} onClose={closeSearch} />
  ) : (
    <DiaryHeader onSearch={() => setSearchInput('')} onExport={openExport} />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <EntryList
        child={child}
        query={query}
        entries={entries}
        searchText={searchText}
        header={hasDraftList ? <DraftList query={draftsQuery} drafts={drafts} /> : null}
        emptyState={<EmptyDiary child={child} searchText={searchText} onAddEntry={addEntry} />}
      />
      {entries.length > 0 && !isSearchOpen && (
        <AddButton label={t('diary.newEntry')} onPress={addEntry} />
      )}
    </Screen>
  );
}

export function DiaryScreen() {
  const child = useActiveChild();

  // The key resets the search, the scroll position and the previous results on a child switch.
  return <ChildDiary key={child.id} child={child} />;
}
