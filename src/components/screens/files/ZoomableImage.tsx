import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // The offset is in unscaled points, so the visible center stays fixed while the scale changes.
  const offset = useSharedValue({ x: 0, y: 0 });

  const getVisibleOffset = (): { x: number; y: number } => {
    'worklet';
    const hiddenFraction = (1 - 1 / scale.get()) / 2;
    const maxX = size.get().width * hiddenFraction;
    const maxY = size.get().height * hiddenFraction;
    return { x: clamp(offset.get().x, -maxX, maxX), y: clamp(offset.get().y, -maxY, maxY) };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = getVisibleOffset();
    offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) offset.set({ x: size.get().width / 2 - x, y: size.get().height / 2 - y });
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = getVisibleOffset();
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  }, [getVisibleOffset, scale, offset, size]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode the image at the view's size, which blurs the zoom.
          resizeMethod="scale"
          onError={onError}
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
