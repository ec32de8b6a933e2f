import { create } from 'zustand';

/** The id of the camera that fills the screen, or `null`. */
export const useViewedCamera = create<string | null>(() => null);

export function viewCamera(id: string): void {
  useViewedCamera.setState(id, true);
}

export function closeCameraViewer(): void {
  useViewedCamera.setState(null, true);
}
