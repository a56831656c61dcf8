import type { Point } from '@ttr/contract';
import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import { FIX_OPTIONS, type LocationAccess } from './location.types';

// Android lets the rider grant only an approximate location, which is enough.
const WANTED: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const anyIs = (status: PermissionStatus, statuses: object) =>
  Object.values(statuses).includes(status);

export async function checkLocationAccess(): Promise<LocationAccess> {
  const statuses = await checkMultiple(WANTED);
  if (anyIs('granted', statuses)) return 'granted';
  // The library's "denied" means that the system would still ask.
  return anyIs('denied', statuses) ? 'unasked' : 'denied';
}

/** Asks for permission if need be. Rejects if the phone cannot tell where it is. */
export async function findLocation(): Promise<Point | 'denied'> {
  if (!anyIs('granted', await requestMultiple(WANTED))) return 'denied';
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      error => reject(new Error(error.message)),
      FIX_OPTIONS,
    ),
  );
}

/** Whether the app's page in the system settings opened. */
export const openAppSettings = (): Promise<boolean> =>
  openSettings().then(
    () => true,
    () => false,
  );
