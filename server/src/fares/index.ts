export { fareKinds } from './fare-kinds';
export { openTariff } from './open-tariff';
