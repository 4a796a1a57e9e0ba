import { useEffect, useEffectEvent } from 'react';

const FACING_MODES = { front: 'user', back: 'environment' };

const stopStream = stream => stream?.getTracks().forEach(track => track.stop());

/** The live picture of the computer's camera. */
export default function WebcamVideo({ ref, lens, isActive, onReady, onError }) {
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const video = ref.current;
    const streamRequest = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: FACING_MODES[lens], height: { ideal: 1080 } },
      })
      .then(stream => {
        video.srcObject = stream;
        return stream;
      })
      .catch(error => {
        reportError(error);
      });
    return () => {
      streamRequest.then(stopStream);
    };
  }, [ref, lens, isActive]);

  return (
    <video
      ref={ref}
      className="camera-view"
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady()}
    />
  );
}
