import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { formatEntryDateAndAge, formatEntryTitle } from '../../i18n/formatDiaryEntry';
import { useGetDiaryEntriesInfiniteQuery } from '../../store/diaryEndpoints';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { SectionCard } from '../SectionCard';
import { EntryRow } from './EntryRow';

/** Limits the scroll distance to the guidance below the card. */
const COLLAPSED_ENTRY_COUNT = 3;

/** The diary entries that are linked to a milestone. Renders nothing if there are none. */
export function MilestoneEntries({ child, milestoneId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useGetDiaryEntriesInfiniteQuery({ childId: child.id, milestoneId });
  const entries = query.currentData?.pages.flatMap((page) => page.rows) ?? [];
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const hasMoreEntries = visibleEntries.length < entries.length || query.hasNextPage;

  const showMoreEntries = () => (isExpanded ? query.fetchNextPage() : setIsExpanded(true));
  const openEntry = (entryId) =>
    navigation.navigate(ROUTES.diaryEntry, { childId: child.id, entryId });

  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (entries.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('diary.linkedEntries')} icon="book-heart-outline" accent="diary">
      <View>
        {visibleEntries.map((entry) => (
          <EntryRow
            key={entry.id}
            photos={entry.photos}
            icon="text"
            title={formatEntryTitle(entry)}
            subtitle={formatEntryDateAndAge(entry, child)}
            trailingIcon="chevron-right"
            onPress={() => openEntry(entry.id)}
          />
        ))}
      </View>
      {hasMoreEntries && (
        <Button variant="tonal" label={t('diary.showMore')} onPress={showMoreEntries} />
      )}
    </SectionCard>
  );
}
