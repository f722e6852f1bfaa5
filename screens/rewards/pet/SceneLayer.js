import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

function sampleKeyframes(keyframes, progress, defaultValue) {
  'worklet';
  if (!keyframes) return defaultValue;
  const offsets = keyframes.map((_value, index) => index / (keyframes.length - 1));
  return interpolate(progress, offsets, keyframes);
}

/** One layer of the pet's scene. Its children are SVG shapes in a 200 by 200 view box. */
export function SceneLayer({ size, children }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

/** A layer that plays `motion`, one of `MOTIONS`, on the UI thread when it mounts. */
export function AnimatedSceneLayer({ motion, size, children }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = withTiming(1, { duration: motion.durationMs, easing: Easing.linear });
    progress.set(motion.isLooping ? withRepeat(timing, -1) : timing);
  }, [motion, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const offset = progress.get();
    return {
      opacity: sampleKeyframes(motion.opacity, offset, 1),
      transform: [
        { translateX: sampleKeyframes(motion.translateX, offset, 0) * size },
        { translateY: sampleKeyframes(motion.translateY, offset, 0) * size },
        { rotate: `${sampleKeyframes(motion.rotate, offset, 0)}deg` },
        { scaleX: sampleKeyframes(motion.scaleX, offset, 1) },
        { scaleY: sampleKeyframes(motion.scaleY, offset, 1) },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.origin, animatedStyle]}>
      <SceneLayer size={size}>{children}</SceneLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The point at which the pet rests in its nest.
  origin: { transformOrigin: '50% 80%' },
});
