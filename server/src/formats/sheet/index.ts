export * from './faults';
export * from './values';
export * from './headings';
