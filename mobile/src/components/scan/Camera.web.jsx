import { useEffect, useEffectEvent, useState } from 'react';

// expo-camera asks a browser for no size and gets 640×480, which is too coarse for the zone.
const WANTED = { video: { facingMode: 'environment', width: 1920, height: 1080 } };

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

// Over plain HTTP there is no `mediaDevices`, which this turns into a rejection.
const openStream = async () => navigator.mediaDevices.getUserMedia(WANTED);

export function Camera({ ref, torch, onReady, onProblem }) {
  const [track, setTrack] = useState(null);
  const hasTorch = Boolean(track?.getCapabilities?.().torch);

  const show = useEffectEvent((stream) => {
    ref.current.srcObject = stream;
    setTrack(stream.getVideoTracks()[0]);
  });
  const fail = useEffectEvent((error) => {
    if (!isSecureContext) onProblem('insecure');
    else onProblem(error.name === 'NotAllowedError' ? 'denied' : 'missing');
  });

  useEffect(() => {
    let open = true;
    const opening = openStream();
    opening.then(
      (stream) => open && show(stream),
      (error) => open && fail(error),
    );
    return () => {
      open = false;
      opening.then(stop, () => {});
    };
  }, []);

  useEffect(() => {
    // A lamp that refuses leaves the scan as it was.
    if (hasTorch) track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [track, hasTorch, torch]);

  return (
    <video
      ref={ref}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady({ hasTorch })}
      style={{ position: 'absolute', top: '50%', width: '100%', transform: 'translateY(-50%)' }}
    />
  );
}
