export { now, restoreClock, setClock } from './backend-clock';
export { useNow } from './use-now.hook';
