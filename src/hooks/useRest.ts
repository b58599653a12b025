import { useCallback, useRef, useState } from 'react';

import { useAfter } from './useTimers';

interface Rest {
  resting: boolean;
  /** Runs the action, which answers whether a rest should follow. */
  unlessResting: (action: () => boolean) => void;
}

/** Stops the second half of a double tap from doing something that cannot be taken back. */
export function useRest(duration: number): Rest {
  const [resting, setResting] = useState(false);
  // Two taps can arrive before React has drawn the first.
  const restingNow = useRef(false);

  useAfter(resting ? duration : null, () => {
    restingNow.current = false;
    setResting(false);
  });

  const unlessResting = useCallback((action: () => boolean): void => {
    if (restingNow.current || !action()) return;
    restingNow.current = true;
    setResting(true);
  }, []);

  return { resting, unlessResting };
}
