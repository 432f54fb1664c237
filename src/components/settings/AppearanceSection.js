import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { LOCALES, THEMES } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ChoiceGroup } from '../ChoiceGroup';
import { ListCard } from '../ListCard';
import { SectionHeading } from '../SectionHeading';
import { SelectRow } from './SelectRow';

export function AppearanceSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionHeading title={t('settings.appearance')} />
      <ListCard>
        <View style={styles.themeRow}>
          <ChoiceGroup
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </View>
        <SelectRow
          title={t('settings.language')}
          options={LOCALES.map((value) => ({ value, label: t(`settings.locales.${value}`) }))}
          value={settings.locale}
          onChange={(locale) => updateSettings({ locale })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  themeRow: { paddingVertical: SPACING.md },
});
