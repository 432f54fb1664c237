import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getRecordDate, isDoneDateAmbiguous } from '../../domain/checkupChanges';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { localizeText } from '../../i18n/i18n';
import { DateDialog } from '../form/DateDialog';
import { Icon } from '../Icon';
import { ActionSheet } from '../overlay/ActionSheet';
import { Touchable } from '../Touchable';

const STATE_ICONS = {
  open: { name: 'circle-outline', color: 'outline' },
  done: { name: 'check-circle', color: 'growth' },
  skipped: { name: 'minus-circle-outline', color: 'outline' },
};

/** Ticks or unticks `item` in one tap. It asks for the date only if that is ambiguous. */
export function ItemCheckbox({ child, visit, item }) {
  const { t } = useTranslation();
  const today = useToday();
  const { markItemDone, reopenItem } = useCheckupActions(child);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDone = item.state === 'done';
  const markDone = (doneDate) => markItemDone(item, doneDate);

  function toggleItem() {
    if (isDone) {
      reopenItem(item);
    } else if (isDoneDateAmbiguous(visit, item, today)) {
      setIsSheetOpen(true);
    } else {
      markDone(getRecordDate(child, item, today));
    }
  }

  const dateActions = [
    visit.doneDate && {
      label: t('health.doseDate.atVisit', { date: formatDate(visit.doneDate, today) }),
      icon: 'stethoscope',
      onPress: () => markDone(visit.doneDate),
    },
    { label: t('common.today'), icon: 'calendar-today', onPress: () => markDone(today) },
    {
      label: t('health.doseDate.other'),
      icon: 'calendar-edit',
      onPress: () => setIsPickerOpen(true),
    },
  ];

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={localizeText(item.label)}
        aria-checked={isDone}
        onPress={toggleItem}
        style={styles.checkbox}
      >
        <Icon {...STATE_ICONS[item.state]} size={28} />
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title={t('health.doseDate.title')}
          actions={dateActions.filter(Boolean)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {isPickerOpen && (
        <DateDialog
          title={t('health.doseDate.title')}
          initialDate={today}
          minDate={child.birthDate}
          maxDate={today}
          onChange={markDone}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.sm },
});
