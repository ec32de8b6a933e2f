import { useEffect, useState } from 'react';
import { onActivity } from './activity';

const CALM_MS = 700;

/** Turns true, for good, once nothing has touched the screen for a while. */
export function useArmed(): boolean {
  const [armed, setArmed] = useState(false);

  useEffect(() => {
    if (armed)
      return;
    let timer = setTimeout(setArmed, CALM_MS, true);
    const stopListening = onActivity((activity) => {
      if (activity === 'touch') {
        clearTimeout(timer);
        timer = setTimeout(setArmed, CALM_MS, true);
      }
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [armed]);

  return armed;
}
