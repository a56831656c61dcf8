import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/** 128 secure random bits, as hex digits. On a phone, index.js supplies `crypto.getRandomValues`. */
export const randomId = (): string => bytesToHex(randomBytes(16));
