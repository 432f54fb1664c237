import { useTranslation } from 'react-i18next';

import { listRemainingItems } from '../../domain/checkupChanges';
import { isOpen } from '../../domain/visits';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { Button } from '../Button';
import { DoneDatePrompt } from './DoneDatePrompt';

export function VisitDoneButton({ child, visit, ...buttonProps }) {
  const { t } = useTranslation();
  const { markVisitDone } = useCheckupActions(child);
  const [firstRemainingItem] = listRemainingItems(visit);
  const markDone = (doneDate) => markVisitDone(visit, doneDate);

  return (
    <DoneDatePrompt child={child} visit={visit} item={firstRemainingItem} onChoose={markDone}>
      {(requestDoneDate) => (
        <Button
          variant="tonal"
          accent="growth"
          icon="check-all"
          label={isOpen(visit) ? t('health.markVisitDone') : t('health.markRestDone')}
          onPress={requestDoneDate}
          {...buttonProps}
        />
      )}
    </DoneDatePrompt>
  );
}
