import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';

const entrances = { above: FadeInUp, below: FadeInDown };

export function SlideIn({ from, ...view }) {
  return <Animated.View entering={entrances[from].duration(180)} {...view} />;
}
