import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChildFields } from '../../components/children/ChildFields';
import { FormScreen } from '../../components/form/FormScreen';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/illustrations/Logo';
import { SPACING } from '../../constants/theme';
import { useChildForm } from '../../hooks/useChildForm';

/** The only screen while no child exists. The navigator replaces it once one is saved. */
export function FirstRunScreen() {
  const { t } = useTranslation();
  const { form, submitChild } = useChildForm();

  return (
    <FormScreen
      form={form}
      submitLabel={t('firstRun.submit')}
      hasChanges={false}
      onSubmit={submitChild}
    >
      <View style={styles.welcome}>
        <Logo size={108} />
        <AppText role="heading" variant="display" align="center">
          {t('firstRun.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('firstRun.subtitle')}
        </AppText>
      </View>
      <ChildFields />
      <View style={styles.privacy}>
        <Icon name="lock-outline" color="textMuted" size={16} />
        <AppText variant="label" color="textMuted" style={styles.privacyText}>
          {t('firstRun.privacy')}
        </AppText>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
  },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
  privacyText: { flexShrink: 1 },
});
