import { G, Path, Rect } from 'react-native-svg';

import { COLORS, SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';
import { Stone } from '../illustrations/Stone';

const PAPER_COLOR = COLORS.light.foodTint;

/** A bound book with the cairn on its cover. */
export function BookIllustration() {
  return (
    <Illustration>
      <Rect x={20} y={8} width={80} height={105} rx={11} fill={SWATCHES.purple} />
      <Path d="M33 8h56c6 0 11 5 11 11v77H33Z" fill={SWATCHES.pink} />
      <Path d="M32 96h68v6c0 2-.5 4-2 6H32a6 6 0 0 1 0-12Z" fill={PAPER_COLOR} />
      <Path d="M74 101h13v18l-6.5-5-6.5 5Z" fill={SWATCHES.green} />
      <Rect x={44} y={30} width={46} height={50} rx={10} fill={PAPER_COLOR} />
      <G transform="translate(48 36) scale(0.32)">
        {[0, 1, 2, 3].map((level) => (
          <Stone key={level} level={level} />
        ))}
      </G>
      <Highlight path="M42 18h16" />
    </Illustration>
  );
}
