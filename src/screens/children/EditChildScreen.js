import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChildFields } from '../../components/children/ChildFields';
import { FormScreen } from '../../components/form/FormScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { ROUTES } from '../../constants/routes';
import { useChildForm } from '../../hooks/useChildForm';
import { useChild } from '../../hooks/useChildren';
import { useGetEarliestRecordDateQuery } from '../../store/childEndpoints';

function EditChildForm({ title, child, earliestRecordDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitChild } = useChildForm({ child, earliestRecordDate });

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('common.save')}
      savedMessage={t('child.saved')}
      onSubmit={submitChild}
    >
      <ChildFields storedBirthDate={child.birthDate} earliestRecordDate={earliestRecordDate} />
      <Button
        variant="text"
        accent="error"
        icon="trash-can-outline"
        label={t('deletion.deleteChild', { name: child.name })}
        onPress={() => navigation.navigate(ROUTES.deleteChild, { childId: child.id })}
      />
    </FormScreen>
  );
}

export function EditChildScreen({ route }) {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const earliestRecordQuery = useGetEarliestRecordDateQuery(child.id);
  const title = t('child.editTitle', { name: child.name });

  return (
    <QueryScreen query={earliestRecordQuery} title={title}>
      {(earliestRecordDate) => (
        <EditChildForm title={title} child={child} earliestRecordDate={earliestRecordDate} />
      )}
    </QueryScreen>
  );
}
