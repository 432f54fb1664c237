import { useState } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MOTION_DURATION_MS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { clampNumber } from '../../utils/clampNumber';

const MAX_ZOOM_SCALE = 4;

function ScrollZoomArea({ width, height, children }) {
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      style={{ width, height }}
      contentContainerStyle={{ width, height }}
    >
      {children}
    </ScrollView>
  );
}

/** Magnifies around the point between the fingers, until they are lifted. */
function PinchZoomArea({ width, height, children }) {
  const { isMotionReduced } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  const [focalOffset] = useState(() => new Animated.ValueXY());

  function resetScale() {
    const duration = isMotionReduced ? 0 : MOTION_DURATION_MS;
    Animated.timing(scale, { toValue: 1, duration, useNativeDriver: true }).start();
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) =>
      focalOffset.setValue({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.setValue(clampNumber(event.scale, 1, MAX_ZOOM_SCALE)))
    .onFinalize(resetScale);
  // A pinch needs more movement than a scroll, so the pager would take the touches first. This
  // gesture claims them as soon as the second finger is down.
  const twoFingerGesture = Gesture.Pan().runOnJS(true).minPointers(2).minDistance(0);

  // A view scales around its centre, so this translation keeps the focal point still.
  const getTranslation = (offset) => Animated.multiply(offset, Animated.subtract(1, scale));
  const transform = [
    { translateX: getTranslation(focalOffset.x) },
    { translateY: getTranslation(focalOffset.y) },
    { scale },
  ];

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, twoFingerGesture)}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View testID="zoomed-content" style={{ width, height, transform }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Lets a pinch zoom `children`. Android's ScrollView cannot zoom. */
export function ZoomArea(props) {
  return Platform.OS === 'android' ? <PinchZoomArea {...props} /> : <ScrollZoomArea {...props} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
