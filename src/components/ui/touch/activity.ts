export type Activity = 'touch' | 'key';

const listeners = new Set<(activity: Activity) => void>();

/** Calls `listener` as any touch begins or ends, and for any key or screen reader's action. The result stops that. */
export function onActivity(listener: (activity: Activity) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function reportActivity(activity: Activity): void {
  listeners.forEach(listener => listener(activity));
}
