import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useActiveChild, useChildren } from '../../hooks/useChildren';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { formatAge } from '../../i18n/formatAge';
import { Button } from '../Button';
import { OptionSheet } from '../overlay/OptionSheet';
import { ChildAvatar } from './ChildAvatar';

export function ChildSwitcherSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const activeChild = useActiveChild();
  const updateSettings = useUpdateSettings();

  const options = useChildren().map((child) => ({
    value: child.id,
    label: child.name,
    subtitle: formatAge(child.birthDate, today),
    leading: <ChildAvatar child={child} size={44} />,
  }));

  function addChild() {
    onClose();
    navigation.navigate(ROUTES.addChild);
  }

  return (
    <OptionSheet
      title={t('child.switcherTitle')}
      options={options}
      value={activeChild.id}
      onChange={(activeChildId) => updateSettings({ activeChildId })}
      onClose={onClose}
    >
      <Button variant="tonal" icon="plus" label={t('child.add')} onPress={addChild} />
    </OptionSheet>
  );
}
