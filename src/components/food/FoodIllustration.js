import { Path, Rect } from 'react-native-svg';

import { SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';

/** A bottle beside a bowl with a spoon. */
export function FoodIllustration() {
  return (
    <Illustration>
      <Path d="M25 36c0-8 7-9 7-15v-5a6 6 0 0 1 12 0v5c0 6 7 7 7 15Z" fill={SWATCHES.yellow} />
      <Rect x={16} y={42} width={44} height={70} rx={14} fill={SWATCHES.blue} />
      <Rect x={19} y={33} width={38} height={14} rx={6} fill={SWATCHES.purple} />
      <Highlight path="M25 62h11M25 74h7M25 86h11" />
      <Path d="M90 76l16-24" stroke={SWATCHES.green} strokeWidth={8} strokeLinecap="round" />
      <Path d="M58 82c2-9 11-14 22-14s20 5 22 14Z" fill={SWATCHES.yellow} />
      <Path
        d="M54 80h52a5 5 0 0 1 5 5c-1 17-13 28-31 28S50 102 49 85a5 5 0 0 1 5-5Z"
        fill={SWATCHES.pink}
      />
      <Highlight path="M58 89c1 5 4 9 8 12" />
    </Illustration>
  );
}
