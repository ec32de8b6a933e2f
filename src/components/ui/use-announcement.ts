import { useEffect } from 'react';
import { announce } from './announce';

/** Has a screen reader say `text` when it appears and whenever it changes. */
export function useAnnouncement(text: string | false | undefined, { urgent = false } = {}): void {
  useEffect(() => {
    if (text)
      announce(text, urgent);
  }, [text, urgent]);
}
