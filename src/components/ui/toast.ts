import type { Action } from './message';
import { create } from 'zustand';
import { announce } from './announce';

export type Toast = {
  key: string;
  message: string;
  action?: Action;
  /** Those that a `showNamed` toast speaks of. */
  names?: string[];
};

/** Oldest first. */
export const useToasts = create<Toast[]>(() => []);

let actionCount = 0;

/** A toast whose key is showing takes that one's place. */
function show(toast: Toast): void {
  const toasts = useToasts.getState();
  const showing = toasts.some(({ key }) => key === toast.key);
  useToasts.setState(showing ? toasts.map(other => other.key === toast.key ? toast : other) : [...toasts, toast], true);
  announce(toast.message);
}

/** Each toast with an action stays for itself. A plain message that is showing already only stays longer. */
export function showToast(message: string, action?: Action): void {
  show({ key: action ? `action:${actionCount++}` : `message:${message}`, message, action });
}

/** One toast for a topic, whose sentence names all that were added while it showed. */
export function showNamed(topic: string, name: string, sentence: (names: string[]) => string): void {
  const key = `topic:${topic}`;
  const earlier = useToasts.getState().find(toast => toast.key === key)?.names ?? [];
  const names = [...new Set([...earlier, name])];
  show({ key, message: sentence(names), names });
}

export function hideToast(key: string): void {
  useToasts.setState(toasts => toasts.filter(toast => toast.key !== key), true);
}

/** Takes away every toast that offers an action, for when what it would act on is no longer there. */
export function withdrawUndos(): void {
  useToasts.setState(toasts => toasts.filter(toast => !toast.action), true);
}
