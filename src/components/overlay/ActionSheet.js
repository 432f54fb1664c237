import { View } from 'react-native';

import { IconBadge } from '../IconBadge';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/** `actions` is `[{ label, icon, isDestructive?, onPress }]`. Choosing one closes the sheet. */
export function ActionSheet({ title, actions, onClose }) {
  function chooseAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            leading={
              <IconBadge icon={action.icon} accent={action.isDestructive ? 'error' : 'primary'} />
            }
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
