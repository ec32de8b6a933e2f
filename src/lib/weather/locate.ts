import type { Place } from '@/types/weather';
import * as Location from 'expo-location';
import { recordFault } from '../faults';

const toAboutAKilometre = (degrees: number): number => Math.round(degrees * 100) / 100;

export type Fix = { place?: Place; denied: boolean };

/** Asks for permission the first time. There is no place where it is denied or the device can't tell. */
export async function locateDevice(): Promise<Fix> {
  try {
    const { granted, status } = await Location.requestForegroundPermissionsAsync();
    if (!granted)
      return { denied: status === Location.PermissionStatus.DENIED };
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return { place: { lat: toAboutAKilometre(coords.latitude), lon: toAboutAKilometre(coords.longitude) }, denied: false };
  }
  catch (error) {
    recordFault('locate', error);
    return { denied: false };
  }
}

/** Never prompts. `undefined` where the system holds no answer. */
export async function isLocationDenied(): Promise<boolean | undefined> {
  const permission = await Location.getForegroundPermissionsAsync().catch((error: unknown) => recordFault('locate', error));
  if (!permission || permission.status === Location.PermissionStatus.UNDETERMINED)
    return undefined;
  return !permission.granted;
}
