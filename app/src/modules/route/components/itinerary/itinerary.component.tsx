import type { Instant, Route } from '@ttr/contract';
import { Card } from '../../../../shared/ui';
import { fareParts } from '../../rules/fare-parts';
import { itinerary, type Step } from '../../rules/itinerary';
import type { TroubleOf } from '../../rules/journey';
import { MODE_LOOKS } from '../mode-looks';
import { CallStep } from './call-step.component';
import { LinkStep } from './link-step.component';
import { RideStep } from './ride-step.component';
import type { Track } from './step-row.component';

function trackOf(step: Step | undefined): Track | undefined {
  if (step?.kind !== 'ride') return step && 'on-foot';
  return { colour: step.ride.line?.colour ?? MODE_LOOKS[step.ride.mode].fill };
}

interface Props {
  route: Route;
  staleSince: Instant | undefined;
  troubleOf: TroubleOf;
}

export function Itinerary({ route, staleSince, troubleOf }: Props) {
  const parts = fareParts(route);
  return (
    <Card>
      {itinerary(route).map((step, index, steps) => {
        if (step.kind === 'link') return <LinkStep key={index} link={step} />;
        if (step.kind === 'ride') {
          return (
            <RideStep
              key={index}
              ride={step.ride}
              track={trackOf(step)}
              farePart={parts.find(part => part.first === step.ride)}
              pricing={route}
              trouble={troubleOf(step.ride)}
              staleSince={staleSince}
            />
          );
        }
        return (
          <CallStep
            key={index}
            call={step}
            above={trackOf(steps[index - 1])}
            below={trackOf(steps[index + 1])}
          />
        );
      })}
    </Card>
  );
}
