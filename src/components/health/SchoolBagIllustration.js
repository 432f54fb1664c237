import { Circle, Path, Rect } from 'react-native-svg';

import { SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';

export function SchoolBagIllustration() {
  return (
    <Illustration>
      <Path
        d="M47 24v-4c0-14 26-14 26 0v4"
        fill="none"
        stroke={SWATCHES.yellow}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={13} y={66} width={94} height={38} rx={11} fill={SWATCHES.green} />
      <Rect x={23} y={22} width={74} height={91} rx={22} fill={SWATCHES.blue} />
      <Path
        d="M23 44c0-14 10-23 24-23h26c14 0 24 9 24 23 0 12-14 18-37 18S23 56 23 44Z"
        fill={SWATCHES.purple}
      />
      <Circle cx={60} cy={61} r={7} fill={SWATCHES.yellow} />
      <Rect x={37} y={76} width={46} height={28} rx={11} fill={SWATCHES.pink} />
      <Highlight path="M33 41c1-6 6-10 13-11" />
      <Highlight path="M47 85h26" />
    </Illustration>
  );
}
