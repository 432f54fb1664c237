import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const MEDIAN_PERCENTILE = 50;

/** Draws the result of `buildGrowthChart`. `selectedPoint` is one of its points, or undefined. */
export function GrowthPlot({ chart, selectedPoint }) {
  const { colors } = useTheme();

  return (
    <Svg width={chart.width} height={chart.height}>
      <Path d={chart.gridPath} stroke={colors.divider} />
      {chart.bandPaths.map((path, index) => (
        <Path key={index} d={path} fill={colors.growth} fillOpacity={0.1} />
      ))}
      {chart.guidePaths.map((path) => (
        <Path key={path} d={path} stroke={colors.outline} strokeDasharray="3 4" />
      ))}
      {chart.curves.map(({ percentile, path }) => (
        <Path
          key={percentile}
          testID="percentile-curve"
          d={path}
          fill="none"
          stroke={colors.growth}
          strokeOpacity={0.8}
          strokeWidth={percentile === MEDIAN_PERCENTILE ? 1.6 : 1}
        />
      ))}
      {chart.labels.map(({ text, x, y, anchor }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.textMuted}
          fontFamily={FONTS.semiBold}
          fontSize={chart.fontSize}
        >
          {text}
        </Text>
      ))}
      {chart.points.length > 0 && (
        <G testID="measurement-points" strokeLinejoin="round">
          <Path d={chart.linePath} fill="none" stroke={colors.primary} strokeWidth={2.5} />
          <Path d={chart.markerPath} fill="none" stroke={colors.surface} strokeWidth={3} />
          <Path d={chart.markerPath} fill={colors.primary} />
        </G>
      )}
      {selectedPoint && (
        <G transform={`translate(${selectedPoint.x} ${selectedPoint.y})`} fill={colors.primary}>
          <Circle r={14} fillOpacity={0.22} />
          <Circle r={6} stroke={colors.surface} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}
