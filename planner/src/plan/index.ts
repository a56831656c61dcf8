export {
  sumOfFares,
  type Journey,
  type MoveStep,
  type RideStep,
  type Step,
} from './journey';
export type { Spot } from './moves';
export type { FirstTrain, Notice } from './notice';
export { planJourneys, type Plan } from './plan';
export type { Dock, Place, PlanRequest, World } from './world';
export { earliestJourney, journeysWithin } from './single-searches';
