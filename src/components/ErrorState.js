import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../hooks/useGuardedAction';
import { EmptyState } from './EmptyState';
import { FallenStoneIllustration } from './illustrations/FallenStoneIllustration';

/** Without `title` and `message`, it reports a failed read. */
export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useGuardedAction(onRetry);

  return (
    <EmptyState
      illustration={<FallenStoneIllustration />}
      title={title ?? t('errors.readTitle')}
      message={message ?? t('errors.readMessage')}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      isBusy={isPending}
      onAction={runAction}
    />
  );
}
