export { openDirectory, type Directory } from './directory';
export { directoryEndpoints } from './directory-endpoints';
export { directoryKinds } from './directory-kinds';
