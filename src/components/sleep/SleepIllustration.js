import { Path } from 'react-native-svg';

import { SWATCHES } from '../../constants/theme';
import { Highlight, Illustration } from '../illustrations/Illustration';

const STAR_PATH = 'M0-8Q1.5-1.5 8 0 1.5 1.5 0 8-1.5 1.5-8 0-1.5-1.5 0-8Z';

function Star({ color, transform }) {
  return (
    <Path
      d={STAR_PATH}
      transform={transform}
      fill={color}
      stroke={color}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}

/** A crescent moon behind a cloud. */
export function SleepIllustration() {
  return (
    <Illustration>
      <Path
        d="M56 14A40 40 0 1 0 96 66 33 33 0 0 1 56 14Z"
        fill={SWATCHES.yellow}
        stroke={SWATCHES.yellow}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Highlight path="M25 45c2-7 6-13 12-17" />
      <Path
        d="M29 112a14 14 0 0 1-1-28 15 15 0 0 1 20-6 21 21 0 0 1 39 4 15 15 0 1 1 3 30Z"
        fill={SWATCHES.purple}
      />
      <Highlight path="M55 82c2-5 6-8 11-9" />
      <Star color={SWATCHES.pink} transform="translate(82 34) scale(1.15)" />
      <Star color={SWATCHES.blue} transform="translate(103 16) scale(0.75)" />
    </Illustration>
  );
}
