import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { localizeText } from '../../i18n/i18n';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { DoneDatePrompt } from './DoneDatePrompt';

const STATE_ICONS = {
  open: { name: 'circle-outline', color: 'outline' },
  done: { name: 'check-circle', color: 'growth' },
  skipped: { name: 'minus-circle-outline', color: 'outline' },
};

export function ItemCheckbox({ child, visit, item }) {
  const { markItemDone, reopenItem } = useCheckupActions(child);
  const isDone = item.state === 'done';
  const markDone = (doneDate) => markItemDone(item, doneDate);

  return (
    <DoneDatePrompt child={child} visit={visit} item={item} onChoose={markDone}>
      {(requestDoneDate) => (
        <Touchable
          role="checkbox"
          aria-label={localizeText(item.label)}
          aria-checked={isDone}
          onPress={isDone ? () => reopenItem(item) : requestDoneDate}
          style={styles.checkbox}
        >
          <Icon {...STATE_ICONS[item.state]} size={28} />
        </Touchable>
      )}
    </DoneDatePrompt>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.sm },
});
