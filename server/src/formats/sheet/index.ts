export * from './faults';
export * from './headings';
export * from './read-sheet';
export * from './text';
export * from './values';
export * from './write-sheet';
