import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { ChildrenSection } from '../../components/settings/ChildrenSection';
import { DataSection } from '../../components/settings/DataSection';
import { ReminderSection } from '../../components/settings/ReminderSection';
import { TabHeader } from '../../components/TabHeader';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('tabs.settings')} />}>
      <ChildrenSection />
      <ReminderSection />
      <AppearanceSection />
      <DataSection />
    </Screen>
  );
}
