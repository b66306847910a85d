import { StyleSheet, View } from 'react-native';

const entrance = (pixels) => ({
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
  animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${pixels}px)` } }],
});

const entrances = StyleSheet.create({ above: entrance(-24), below: entrance(48) });

export function SlideIn({ from, style, ...view }) {
  const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
  return <View style={[style, !still && entrances[from]]} {...view} />;
}
