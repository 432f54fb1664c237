import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { LastFeedText } from './LastFeedText';
import { QuickFeedButtons } from './QuickFeedButtons';

/** `actions` come from `useFeedActions`. Every choice closes the sheet. */
export function QuickFeedSheet({ child, status, actions, onClose }) {
  const { t } = useTranslation();

  function openForm() {
    onClose();
    actions.openForm();
  }

  return (
    <Sheet title={t('food.formTitle', { name: child.name })} onClose={onClose}>
      <LastFeedText lastLog={status.lastLog} />
      <QuickFeedButtons status={status} actions={actions} onChoose={onClose} />
      <Button variant="tonal" icon="dots-horizontal" label={t('food.more')} onPress={openForm} />
    </Sheet>
  );
}
