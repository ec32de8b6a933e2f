import { create } from 'zustand';

/** The id of the camera that fills the screen. */
export const useViewedCamera = create<string | null>(() => null);

export function viewCamera(id: string | null): void {
  useViewedCamera.setState(id, true);
}
