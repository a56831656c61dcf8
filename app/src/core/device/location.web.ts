import type { Point } from '@ttr/contract';
import { FIX_OPTIONS, type LocationAccess } from './location.types';

export async function checkLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'unasked' : state;
}

export const findLocation = (): Promise<Point | 'denied'> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      error =>
        error.code === error.PERMISSION_DENIED
          ? resolve('denied')
          : reject(new Error(error.message)),
      FIX_OPTIONS,
    ),
  );

/** No page may open the browser's settings. */
export const openAppSettings = (): Promise<boolean> => Promise.resolve(false);
