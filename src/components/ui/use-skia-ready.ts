/** On iOS, Skia is part of the app. */
// eslint-disable-next-line react/no-unnecessary-use-prefix -- its twin for the web is a real hook
export const useSkiaReady = (): boolean => true;
