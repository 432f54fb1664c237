import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { getExcerpt } from '../../domain/diarySearch';
import {
  formatEntryDateAndAge,
  formatEntryMilestone,
  formatEntryPhotoCount,
  formatEntryTitle,
} from '../../i18n/formatDiaryEntry';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EntryDetails } from './EntryDetails';
import { PhotoCollage } from './PhotoCollage';

export function EntryCard({ child, entry, searchText }) {
  const navigation = useNavigation();
  const title = formatEntryTitle(entry);
  const excerpt = getExcerpt(entry.body, searchText);
  const labelParts = [
    title,
    formatEntryDateAndAge(entry, child),
    formatEntryMilestone(entry),
    formatEntryPhotoCount(entry),
    excerpt,
  ];

  function openEntry() {
    navigation.navigate(ROUTES.diaryEntry, { childId: child.id, entryId: entry.id });
  }

  return (
    <Card aria-label={joinWithComma(labelParts)} onPress={openEntry} style={styles.card}>
      {entry.photos.length > 0 && <PhotoCollage photos={entry.photos} />}
      <View style={styles.text}>
        <EntryDetails child={child} entry={entry} hasYear={false} />
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(excerpt) && (
          <AppText color="textMuted" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  text: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.md },
});
