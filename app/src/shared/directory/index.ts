export * from './directory.hook';
export * from './directory.repository';
