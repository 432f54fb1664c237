import { Circle, Path } from 'react-native-svg';

import { SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';

/** A magnifying glass. */
export function SearchIllustration() {
  return (
    <Illustration>
      <Path d="M74 78 98 104" stroke={SWATCHES.pink} strokeWidth={17} strokeLinecap="round" />
      <Circle cx={52} cy={53} r={39} fill={SWATCHES.yellow} />
      <Circle cx={52} cy={53} r={28} fill={SWATCHES.blue} />
      <Highlight path="M34 49c2-7 7-12 14-14" />
    </Illustration>
  );
}
