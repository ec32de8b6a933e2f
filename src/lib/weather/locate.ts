import type { Place } from '@/types/weather';
import * as Location from 'expo-location';

const toAboutAKilometre = (degrees: number): number => Math.round(degrees * 100) / 100;

/** Asks for permission the first time. `undefined` where it is denied or there is no fix. */
export async function locateDevice(): Promise<Place | undefined> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted)
      return undefined;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { lat: toAboutAKilometre(coords.latitude), lon: toAboutAKilometre(coords.longitude) };
  }
  catch {
    return undefined;
  }
}
