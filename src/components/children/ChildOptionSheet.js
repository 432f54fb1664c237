import { useChildren } from '../../hooks/useChildren';
import { OptionSheet } from '../overlay/OptionSheet';
import { ChildAvatar } from './ChildAvatar';

/** An OptionSheet whose values are the ids of all children. */
export function ChildOptionSheet(sheetProps) {
  const options = useChildren().map((child) => ({
    value: child.id,
    label: child.name,
    leading: <ChildAvatar child={child} />,
  }));

  return <OptionSheet options={options} {...sheetProps} />;
}
