import { useEffect, useEffectEvent, useState } from 'react';

const HOLD_MILLISECONDS = 350;
/** Every other frame at 60 Hz, so that time runs at the same pace on faster screens. */
const REPEAT_MILLISECONDS = 30;

interface PressHandlers {
  delayLongPress: number;
  onPress(): void;
  onLongPress(): void;
  onPressOut(): void;
}

/** A tap acts once. Holding repeats in step with the screen's frames, so that steps never queue up. */
export function useRepeatingPress(action: () => void): PressHandlers {
  const [isHeld, setHeld] = useState(false);
  const act = useEffectEvent(action);

  useEffect(() => {
    if (!isHeld) return;
    let lastAt = -Infinity;
    let frame = requestAnimationFrame(function onFrame(at) {
      if (at - lastAt >= REPEAT_MILLISECONDS) {
        lastAt = at;
        act();
      }
      frame = requestAnimationFrame(onFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [isHeld]);

  return {
    delayLongPress: HOLD_MILLISECONDS,
    onPress: () => action(),
    onLongPress: () => setHeld(true),
    onPressOut: () => setHeld(false),
  };
}
