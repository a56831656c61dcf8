import type { FloorPlan } from '@ttr/contract';
import { useState } from 'react';
import { useResource } from '../../../../core/backend';
import { ZoomableImage } from '../../../../shared/components/zoomable-image';
import { useFormat } from '../../../../shared/format';
import { Card, Pills, QueryView, Text } from '../../../../shared/ui';
import { floorPlansOf } from '../../repositories/station.repository';
import { useT } from '../../strings';
import { NothingPublished } from '../nothing-published/nothing-published.component';

const floorsOf = ({ floors }: FloorPlan) => floors.join(' / ');

function Plans({ plans }: { plans: FloorPlan[] }) {
  const t = useT();
  const format = useFormat();
  const [floors, setFloors] = useState<string>();
  const plan = plans.find(other => floorsOf(other) === floors) ?? plans[0];
  if (!plan) return <NothingPublished tab="floorPlan" />;
  const { description = plan.descriptionEn, descriptionEn } = plan;
  return (
    <>
      <Pills
        label={t('floor')}
        options={plans.map(floorsOf).map(value => ({ value, label: value }))}
        value={floorsOf(plan)}
        onChange={setFloors}
      />
      <ZoomableImage
        url={plan.imageUrl}
        label={t('floorPlanOf', { floors: floorsOf(plan) })}
      />
      {description ? (
        <Card>
          <Text variant="secondary">
            {format.text({ description, descriptionEn }, 'description')}
          </Text>
        </Card>
      ) : null}
    </>
  );
}

export function FloorPlanTab({ stationId }: { stationId: string }) {
  return (
    <QueryView query={useResource(floorPlansOf(stationId))}>
      {plans => <Plans plans={plans} />}
    </QueryView>
  );
}
