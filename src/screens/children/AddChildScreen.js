import { useTranslation } from 'react-i18next';

import { ChildFields } from '../../components/children/ChildFields';
import { FormScreen } from '../../components/form/FormScreen';
import { ROUTES } from '../../constants/routes';
import { useChildForm } from '../../hooks/useChildForm';
import { useUpdateSettings } from '../../hooks/useSettings';

export function AddChildScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submitChild } = useChildForm();
  const updateSettings = useUpdateSettings();

  function showTimeline(activeChildId) {
    updateSettings({ activeChildId });
    navigation.popTo(ROUTES.tabs, { screen: ROUTES.timeline });
  }

  return (
    <FormScreen
      form={form}
      title={t('child.add')}
      submitLabel={t('child.add')}
      savedMessage={t('child.added')}
      onSubmit={submitChild}
      onSaved={showTimeline}
    >
      <ChildFields />
    </FormScreen>
  );
}
