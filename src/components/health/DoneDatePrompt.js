import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordDate, isDoneDateAmbiguous } from '../../domain/checkupChanges';
import { isOpen } from '../../domain/visits';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { formatPlannedDate } from '../../i18n/formatVisit';
import { DateDialog } from '../form/DateDialog';
import { ActionSheet } from '../overlay/ActionSheet';

/**
 * Renders `children(requestDoneDate)`. That function calls `onChoose(doneDate)` for `item`: at once,
 * or after asking the user if the date is ambiguous.
 */
export function DoneDatePrompt({ child, visit, item = visit, onChoose, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`health.doneDate.titles.${item.kind}`);

  function requestDoneDate() {
    if (isDoneDateAmbiguous(visit, item, today)) {
      setIsSheetOpen(true);
    } else {
      onChoose(getRecordDate(child, item, today));
    }
  }

  const actions = [
    visit.state !== 'skipped' && {
      label: isOpen(visit)
        ? formatPlannedDate(visit, today)
        : t('health.doneDate.atVisit', { date: formatDate(visit.date, today) }),
      icon: 'stethoscope',
      onPress: () => onChoose(visit.date),
    },
    { label: t('common.today'), icon: 'calendar-today', onPress: () => onChoose(today) },
    {
      label: t('health.doneDate.other'),
      icon: 'calendar-edit',
      onPress: () => setIsPickerOpen(true),
    },
  ];

  return (
    <>
      {children(requestDoneDate)}
      {isSheetOpen && (
        <ActionSheet
          title={title}
          actions={actions.filter(Boolean)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isPickerOpen && (
        <DateDialog
          title={title}
          initialDate={item.date}
          minDate={child.birthDate}
          maxDate={today}
          onChange={onChoose}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
