export { createStore, type StoreAccess } from './create-store';
export { keep, listOf, onFailedWrite, type KeptSlice } from './keep';
