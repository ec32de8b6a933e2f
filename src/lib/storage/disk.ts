import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { recordFault } from '../faults';
import { useForeground } from '../foreground';

const RETRY_MS = 2000;

export const disk = createMMKV();

/** Whether changes are waiting because the device refused to store them. */
export const useUnsaved = create<boolean>(() => false);

// Kept by key, so that what waits outlasts a switch of home.
const waitingTexts = new Map<string, string>();
const waitingRemovals = new Set<string>();

let stopRetrying: (() => void) | undefined;

/** What the key holds once the waiting changes are stored. It throws if the device can't be read. */
export function readText(key: string): string | undefined {
  return waitingRemovals.has(key) ? undefined : waitingTexts.get(key) ?? disk.getString(key);
}

export function storedKeys(): string[] {
  return [...new Set([...disk.getAllKeys(), ...waitingTexts.keys()])].filter(key => !waitingRemovals.has(key));
}

function succeeds(key: string, action: () => void): boolean {
  try {
    action();
    return true;
  }
  catch (error) {
    // The retries would crowd out every other fault.
    if (!stopRetrying)
      recordFault('save', error, key);
    return false;
  }
}

function startRetrying(): () => void {
  const timer = setInterval(saveWaiting, RETRY_MS);
  // Leaving the foreground may be the last chance.
  const unsubscribe = useForeground.subscribe(saveWaiting);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function setUnsaved(unsaved: boolean): void {
  if (unsaved) {
    stopRetrying ??= startRetrying();
  }
  else {
    stopRetrying?.();
    stopRetrying = undefined;
  }
  useUnsaved.setState(unsaved, true);
}

export function saveWaiting(): void {
  for (const [key, text] of waitingTexts) {
    if (succeeds(key, () => disk.set(key, text)))
      waitingTexts.delete(key);
  }
  // A key is removed only when its content is safe elsewhere.
  for (const key of waitingRemovals) {
    if (waitingTexts.size === 0 && succeeds(key, () => disk.remove(key)))
      waitingRemovals.delete(key);
  }
  setUnsaved(waitingTexts.size + waitingRemovals.size > 0);
}

/** False if the device refused. It is then tried again until it succeeds. */
export function writeText(key: string, text: string): boolean {
  waitingRemovals.delete(key);
  waitingTexts.set(key, text);
  saveWaiting();
  return !waitingTexts.has(key);
}

export function removeText(key: string): void {
  waitingTexts.delete(key);
  waitingRemovals.add(key);
  saveWaiting();
}

/** A last try at what waits, after which nothing is left running. */
export function closeDisk(): void {
  saveWaiting();
  waitingTexts.clear();
  waitingRemovals.clear();
  setUnsaved(false);
}
