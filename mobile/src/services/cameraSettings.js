import { Linking } from 'react-native';

export const openCameraSettings = () => Linking.openSettings();
