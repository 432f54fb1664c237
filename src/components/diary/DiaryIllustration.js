import { Circle, G, Path, Rect } from 'react-native-svg';

import { HIGHLIGHT_COLOR, SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';

/** A book with a heart, and a photo that leans against it. */
export function DiaryIllustration() {
  return (
    <Illustration>
      <Rect x={14} y={14} width={72} height={98} rx={13} fill={SWATCHES.pink} />
      <Path d="M28 14h-1a13 13 0 0 0-13 13v72a13 13 0 0 0 13 13h1Z" fill={SWATCHES.purple} />
      <Path d="M56 64C33 49 43 30 56 42c13-12 23 7 0 22Z" fill={HIGHLIGHT_COLOR} />
      <Highlight path="M36 30c1-4 4-7 10-7" />
      <G transform="rotate(9 86 88)">
        <Rect x={62} y={66} width={48} height={44} rx={9} fill={SWATCHES.blue} />
        <Circle cx={97} cy={79} r={6} fill={SWATCHES.yellow} />
        <Path
          d="M62 98c8-14 16-14 24-3 9-5 16-3 24 4v2a9 9 0 0 1-9 9H71a9 9 0 0 1-9-9Z"
          fill={SWATCHES.green}
        />
      </G>
    </Illustration>
  );
}
