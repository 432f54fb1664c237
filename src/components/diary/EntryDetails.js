import { StyleSheet, View } from 'react-native';

import { MILESTONE_APPEARANCE } from '../../constants/milestoneAppearance';
import { SPACING } from '../../constants/theme';
import { formatEntryDateAndAge, formatEntryMilestone } from '../../i18n/formatDiaryEntry';
import { AppText } from '../AppText';
import { Tag } from '../Tag';

/** The date of `entry`, the age of `child` on that date, and the linked milestone. */
export function EntryDetails({ child, entry, hasYear }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textMuted">
        {formatEntryDateAndAge(entry, child, { hasYear })}
      </AppText>
      {entry.milestoneId !== null && (
        <Tag
          label={formatEntryMilestone(entry)}
          accent={MILESTONE_APPEARANCE[entry.milestoneId].accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
