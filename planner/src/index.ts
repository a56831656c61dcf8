export * from './fares';
export * from './schedule';
export * from './search';
