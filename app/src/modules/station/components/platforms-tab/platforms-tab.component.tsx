import type { PlatformExit } from '@ttr/contract';
import { useResource } from '../../../../core/backend';
import { QueryView } from '../../../../shared/ui';
import { platformsOf } from '../../repositories/station.repository';
import type { Wish } from '../../rules/timetable-choice';
import { LinePills } from '../line-pills/line-pills.component';
import { NothingPublished } from '../nothing-published/nothing-published.component';
import { PlatformCard } from './platform-card.component';

interface Props {
  stationId: string;
  wish: Wish;
  onWish: (wish: Wish) => void;
}

function Platforms({
  platforms,
  wish,
  onWish,
}: Props & { platforms: PlatformExit[] }) {
  const lineIds = [...new Set(platforms.map(({ lineId }) => lineId))];
  const chosen = lineIds.find(id => id === wish.lineId) ?? lineIds[0];
  if (chosen === undefined) return <NothingPublished tab="platforms" />;
  return (
    <>
      <LinePills
        lineIds={lineIds}
        value={chosen}
        onChange={lineId => onWish({ lineId })}
      />
      {platforms
        .filter(({ lineId }) => lineId === chosen)
        .map(platform => (
          <PlatformCard
            key={`${platform.platform} ${platform.direction ?? ''}`}
            platform={platform}
          />
        ))}
    </>
  );
}

export function PlatformsTab(props: Props) {
  return (
    <QueryView query={useResource(platformsOf(props.stationId))}>
      {platforms => <Platforms {...props} platforms={platforms} />}
    </QueryView>
  );
}
