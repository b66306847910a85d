import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';

export const DayScroller = Animated.ScrollView;
export const DayFollower = Animated.View;

/** Props for the grid's scroller, which opens at `x`, and for the dates that move with it. */
export function useDayScroll(x) {
  const ref = useAnimatedRef();
  const offset = useScrollOffset(ref, useSharedValue(x));
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.value }] }));
  return { scroller: { ref, contentOffset: { x, y: 0 } }, follower: { style } };
}
