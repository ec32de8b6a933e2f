import type { ReactNode } from 'react';
import { useToasts } from './toast';
import { ToastStack } from './toast-stack';

/** The stack is a file of its own, so that its library first runs with the first toast. */
export function ToastHost(): ReactNode {
  const toasts = useToasts();
  return toasts.length > 0 && <ToastStack toasts={toasts} />;
}
