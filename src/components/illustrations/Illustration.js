import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { HIGHLIGHT_COLOR, ON_SWATCH_COLOR } from '../../constants/theme';

/** A decorative drawing in the logo's style: rounded swatch-coloured shapes on a 120-unit square. */
export function Illustration({ size = 128, hasShadow = true, children }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        {hasShadow && (
          <Ellipse cx={60} cy={113} rx={50} ry={5} fill={ON_SWATCH_COLOR} opacity={0.1} />
        )}
        {children}
      </Svg>
    </View>
  );
}

/** The light stroke on the upper left of a shape. */
export function Highlight({ path }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={HIGHLIGHT_COLOR}
      strokeWidth={3}
      strokeLinecap="round"
      opacity={0.55}
    />
  );
}
