export { priceRides, type Pricing, type RidePrice } from './price-rides';
export type * from './tariff';
