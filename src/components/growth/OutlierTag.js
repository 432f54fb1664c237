import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Tag } from '../Tag';

/** Amber: red is reserved for input errors and deletions. */
export const OUTLIER_ACCENT = 'food';

export function OutlierTag() {
  const { t } = useTranslation();

  return <Tag label={t('growth.checkMeasurement')} accent={OUTLIER_ACCENT} style={styles.tag} />;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
