import { create } from 'zustand';

const MAX_FAULTS = 200;

export type Operation = 'list' | 'read' | 'write' | 'subscribe' | 'travel' | 'scene' | 'snapshot' | 'load' | 'save' | 'locate' | 'weather' | 'draw';

/** `at` is epoch ms. `subject` is the accessory, scene or record concerned. */
export type Fault = { key: number; at: number; operation: Operation; subject?: string; cause: string };

/** The latest faults, newest first. They are kept in memory only. */
export const useFaults = create<Fault[]>(() => []);

export function recordFault(operation: Operation, error: unknown, subject?: string): void {
  const cause = error instanceof Error ? error.message : String(error);
  useFaults.setState((faults) => {
    const key = (faults[0]?.key ?? 0) + 1;
    return [{ key, at: Date.now(), operation, subject, cause }, ...faults.slice(0, MAX_FAULTS - 1)];
  }, true);
}
