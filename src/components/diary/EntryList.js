import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatMonth } from '../../i18n/formatDate';
import { PagedList } from '../PagedList';
import { SectionHeading } from '../SectionHeading';
import { EntryCard } from './EntryCard';

/** Shows `entries` under month headings. The other props are those of PagedList. */
export function EntryList({ child, entries, searchText, query, emptyState, ...listProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function renderEntry({ item: entry, index }) {
    const month = formatMonth(entry.date);
    const isFirstOfMonth = index === 0 || formatMonth(entries[index - 1].date) !== month;

    return (
      <View style={styles.item}>
        {isFirstOfMonth && <SectionHeading title={month} />}
        <EntryCard child={child} entry={entry} searchText={searchText} />
      </View>
    );
  }

  return (
    <PagedList
      ref={listRef}
      testID="diary-list"
      query={query}
      // Otherwise it would show between saving the first entry and reading it back.
      emptyState={query.isFetching ? null : emptyState}
      data={entries}
      renderItem={renderEntry}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md },
});
