export { addEndpoints } from './endpoints';
export { openBackend, type Backend } from './open-backend';
export { openStores, type Stores } from './open-stores';
export { RECORD_KINDS } from './record-kinds';
