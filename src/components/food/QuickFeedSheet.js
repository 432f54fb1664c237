import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { LastFeedText } from './LastFeedText';
import { QuickFeedButtons } from './QuickFeedButtons';

/** Longer than a double tap, because the snackbar's Undo appears at the position of Bottle. */
const CLOSE_DELAY_MS = 300;

/** `actions` come from `useFeedActions`. Every choice closes the sheet. */
export function QuickFeedSheet({ child, initialStatus, actions, onClose }) {
  const { t } = useTranslation();
  // The suggested side must not change while the sheet closes.
  const [status] = useState(initialStatus);

  function closeAfterDelay() {
    setTimeout(onClose, CLOSE_DELAY_MS);
  }

  function openForm() {
    closeAfterDelay();
    actions.openForm();
  }

  return (
    <Sheet title={t('food.formTitle', { name: child.name })} onClose={onClose}>
      <LastFeedText lastLog={status.lastLog} />
      <QuickFeedButtons status={status} actions={actions} onChoose={closeAfterDelay} />
      <Button variant="tonal" icon="dots-horizontal" label={t('food.more')} onPress={openForm} />
    </Sheet>
  );
}
