import { Icon } from './Icon';
import { TintedCircle } from './TintedCircle';

const ICON_SIZE_RATIO = 0.55;

export function IconBadge({ icon, accent = 'primary', size = 38 }) {
  return (
    <TintedCircle accent={accent} size={size}>
      <Icon name={icon} color={accent} size={Math.round(size * ICON_SIZE_RATIO)} />
    </TintedCircle>
  );
}
