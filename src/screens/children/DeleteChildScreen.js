import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { SectionCard } from '../../components/SectionCard';
import { TextLink } from '../../components/TextLink';
import { ROUTES } from '../../constants/routes';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { createDeleteChildSchema } from '../../domain/childSchema';
import { useChild } from '../../hooks/useChildren';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { deleteChildData } from '../../store/deletionThunks';

export function DeleteChildScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const { id: childId, name } = useChild(route.params.childId);
  const form = useSchemaForm({
    defaultValues: { typedName: '' },
    createSchema: () => createDeleteChildSchema(name),
  });

  return (
    <FormScreen
      form={form}
      title={t('deletion.deleteChild', { name })}
      submitLabel={t('deletion.deleteChildConfirm')}
      submitButtonProps={{ accent: 'error' }}
      failureMessage={t('errors.actionFailed')}
      hasChanges={false}
      onSubmit={() => dispatch(deleteChildData(childId))}
      onSaved={(isComplete) =>
        showSnackbar(t(isComplete ? 'deletion.childDeleted' : 'deletion.incomplete'))
      }
    >
      <SectionCard title={t('deletion.permanentTitle')} icon="trash-can-outline" accent="error">
        <AppText>{t('deletion.deleteChildMessage', { name })}</AppText>
        <TextLink
          hasChevron
          label={t('deletion.exportFirst')}
          onPress={() => navigation.navigate(ROUTES.diaryExport, { childId })}
        />
      </SectionCard>
      <Card>
        <TextField
          name="typedName"
          label={t('deletion.typeName', { name })}
          errorValues={{ name }}
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
