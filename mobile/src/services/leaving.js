import { BackHandler } from 'react-native';

// The ways out of a screen that are the device's own. Each function returns a stop.

/** Android's Back calls `goBack`, and does not close the screen. */
export function takeBackButton(goBack) {
  const taken = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => taken.remove();
}

/** A phone closes an app without letting it ask. */
export const warnBeforeClosing = () => () => {};
