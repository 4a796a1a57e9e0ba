import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 900;
const easeOut = Easing.out(Easing.cubic);

/** An integer that rises from 0 to `target`, or is `target` at once under reduced motion. */
export function useCountUp(target) {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    let startTimestamp;
    let frameId = requestAnimationFrame(function handleFrame(timestamp) {
      startTimestamp ??= timestamp;
      const elapsedMs = timestamp - startTimestamp;
      setProgress(Math.min(elapsedMs / DURATION_MS, 1));
      if (elapsedMs < DURATION_MS) {
        frameId = requestAnimationFrame(handleFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return Math.round(target * easeOut(progress));
}
