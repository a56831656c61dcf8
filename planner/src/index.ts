export * from './fares';
export * from './plan';
export * from './schedule';
export * from './search';
