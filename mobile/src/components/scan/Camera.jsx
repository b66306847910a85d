import { Camera as Permissions, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

/** The back camera. `ref` is what `captureFrame` takes; `onProblem` hears `denied` or `missing`. */
export function Camera({ ref, torch, onReady, onProblem }) {
  const [allowed, setAllowed] = useState(false);
  const hear = useEffectEvent(({ granted }) => (granted ? setAllowed(true) : onProblem('denied')));

  useEffect(() => {
    let open = true;
    Permissions.requestCameraPermissionsAsync().then((answer) => open && hear(answer));
    return () => void (open = false);
  }, []);

  if (!allowed) return null;
  return (
    <CameraView
      ref={ref}
      style={StyleSheet.absoluteFill}
      facing="back"
      animateShutter={false}
      enableTorch={torch}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={() => onProblem('missing')}
    />
  );
}
