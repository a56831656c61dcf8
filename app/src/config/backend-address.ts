import { Platform } from 'react-native';

/** Babel writes the value of TTR_BACKEND here when the bundle is made. */
declare const __TTR_BACKEND__: string;

// Android's emulator reaches the computer that runs it at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

export const BACKEND_ADDRESS =
  __TTR_BACKEND__ || `http://${DEVELOPMENT_HOST}:8080`;
