// Stand-ins for the native modules that every screen needs.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Glyph');
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'HR' }],
  getCalendars: () => [{ timeZone: 'Europe/Zagreb' }],
}));

// The real sheet waits for layout and animation frames, which never come here.
jest.mock('react-native-actions-sheet', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  return function ActionSheet({ ref, onClose, children }) {
    const [open, setOpen] = useState(false);
    useImperativeHandle(ref, () => ({
      show: () => setOpen(true),
      hide() {
        setOpen(false);
        onClose();
      },
    }));
    return open ? children : null;
  };
});
