import { DEFAULT_SWATCH_NAME, SWATCH_ACCENTS } from '../../constants/theme';
import { AppText } from '../AppText';
import { TintedCircle } from '../TintedCircle';

export function ChildAvatar({ child, size = 38 }) {
  const accent = SWATCH_ACCENTS[child.color ?? DEFAULT_SWATCH_NAME];
  const [initial] = child.name.normalize('NFC').toUpperCase();

  return (
    <TintedCircle accent={accent} size={size}>
      <AppText variant="bodyStrong" color={accent} isFixedSize>
        {initial}
      </AppText>
    </TintedCircle>
  );
}
