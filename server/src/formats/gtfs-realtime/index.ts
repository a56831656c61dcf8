export { decodeRealtime, type RealtimeMessage } from './decode';
export * from './trip-news';
