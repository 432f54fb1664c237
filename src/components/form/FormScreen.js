import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../../context/SnackbarContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DiscardGuard } from './DiscardGuard';

/**
 * The frame of every form. Its button validates `form` and calls `onSubmit(values)` once. If that
 * resolves, `savedMessage` shows and the screen closes (or `onSaved(result)` runs instead).
 * If it rejects, the input stays and `failureMessage` shows. Leaving with changes asks first.
 */
export function FormScreen({
  form,
  title,
  submitLabel,
  submitButtonProps,
  savedMessage,
  failureMessage,
  hasChanges = form.formState.isDirty,
  onSubmit,
  onSaved,
  onDiscard,
  onKeepDraft,
  children,
}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const showSnackbar = useShowSnackbar();
  // The button can still be tapped during the closing transition.
  const isSavedRef = useRef(false);

  async function saveValues(values) {
    const result = await onSubmit(values);
    isSavedRef.current = true;
    if (savedMessage) {
      showSnackbar(savedMessage);
    }
    if (onSaved) {
      onSaved(result);
    } else {
      closeScreen();
    }
  }

  const { runAction, isPending, hasFailed } = useGuardedAction(async () => {
    if (!isSavedRef.current) {
      await form.handleSubmit(saveValues)();
    }
  });

  const footer = (
    <>
      {hasFailed && <ErrorText message={failureMessage ?? t('errors.saveFailed')} />}
      <Button label={submitLabel} isBusy={isPending} onPress={runAction} {...submitButtonProps} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={title && <ScreenHeader title={title} />} footer={footer}>
        {children}
      </Screen>
      <DiscardGuard
        hasChanges={hasChanges}
        isSaved={() => isSavedRef.current}
        onDiscard={onDiscard}
        onKeepDraft={onKeepDraft}
      />
    </FormProvider>
  );
}
