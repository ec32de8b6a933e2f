import { startTransition, useEffect, useState } from 'react';

/**
 * How many of `total` items to draw: a first screenful at once, and then a few more in each frame,
 * so that a long list neither delays its first paint nor blocks a tap. A new `listKey` starts over.
 */
export function useGrowingCount(total: number, first: number, perFrame: number, listKey = ''): number {
  const [grown, setGrown] = useState({ listKey, count: 0 });
  const count = Math.max(first, grown.listKey === listKey ? grown.count : 0);

  useEffect(() => {
    if (count >= total && grown.listKey === listKey)
      return;
    const frame = requestAnimationFrame(() => startTransition(() => setGrown({ listKey, count: count + perFrame })));
    return () => cancelAnimationFrame(frame);
  }, [count, total, perFrame, listKey, grown.listKey]);

  return count;
}
