import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, WARNING_ACCENT } from '../../constants/theme';
import { joinWithDot } from '../../utils/text';
import { Tag } from '../Tag';

/** `measureName` says which value is meant, where several are shown. */
export function OutlierTag({ measureName }) {
  const { t } = useTranslation();
  const label = joinWithDot([measureName, t('growth.checkMeasurement')]);

  return <Tag label={label} accent={WARNING_ACCENT} style={styles.tag} />;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
