import { Circle, Path, Rect } from 'react-native-svg';

import { HIGHLIGHT_COLOR, SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';

/** A seedling in a pot beside a ruler. */
export function GrowthIllustration() {
  return (
    <Illustration>
      <Rect x={84} y={8} width={22} height={105} rx={8} fill={SWATCHES.blue} />
      <Path
        d="M88 24h10M88 37h5M88 50h10M88 63h5M88 76h10M88 89h5M88 102h10"
        stroke={HIGHLIGHT_COLOR}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.8}
      />
      <Path d="M44 80V30" stroke={SWATCHES.green} strokeWidth={6} />
      <Path d="M44 68C24 70 11 60 9 42c20-3 34 7 35 26Z" fill={SWATCHES.green} />
      <Path d="M44 58c1-17 14-26 32-23-2 16-14 25-32 23Z" fill={SWATCHES.green} />
      <Highlight path="M19 49c6 1 11 4 15 9" />
      <Circle cx={44} cy={22} r={12} fill={SWATCHES.yellow} />
      <Highlight path="M37 21c1-3 3-5 6-6" />
      <Path d="M22 86h44l-4 20c-1 5-4 7-9 7H35c-5 0-8-2-9-7Z" fill={SWATCHES.pink} />
      <Rect x={17} y={76} width={54} height={14} rx={7} fill={SWATCHES.pink} />
      <Highlight path="M25 83h13" />
    </Illustration>
  );
}
