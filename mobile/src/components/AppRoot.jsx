import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function AppRoot({ backgroundColor, children }) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>{children}</GestureHandlerRootView>
  );
}
