import { G, Path } from 'react-native-svg';

import { LOGO_STONES } from '../../constants/logoStones';
import { Highlight } from './Illustration';

/** `level` is 0 for the bottom stone and 3 for the top one. */
export function Stone({ level, transform }) {
  const { fill, outline, highlight } = LOGO_STONES[level];

  return (
    <G transform={transform}>
      <Path d={outline} fill={fill} />
      {highlight && <Highlight path={highlight} />}
    </G>
  );
}
