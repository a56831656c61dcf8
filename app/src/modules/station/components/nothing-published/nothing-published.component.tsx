import { EmptyState } from '../../../../shared/ui';
import { useT } from '../../strings';

const ICONS = {
  timetable: 'time-outline',
  floorPlan: 'map-outline',
  lockers: 'briefcase-outline',
  platforms: 'exit-outline',
  crowding: 'people-outline',
} as const;

export function NothingPublished({ tab }: { tab: keyof typeof ICONS }) {
  const t = useT();
  return (
    <EmptyState
      icon={ICONS[tab]}
      title={t(`none.${tab}`)}
      message={t('nothingPublished')}
    />
  );
}
