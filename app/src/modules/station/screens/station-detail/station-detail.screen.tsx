import { joinParts, useFormat } from '../../../../shared/format';
import { IconButton, Screen, TabStrip } from '../../../../shared/ui';
import { CrowdingTab } from '../../components/crowding-tab/crowding-tab.component';
import { FloorPlanTab } from '../../components/floor-plan-tab/floor-plan-tab.component';
import { LockersTab } from '../../components/lockers-tab/lockers-tab.component';
import { PlatformsTab } from '../../components/platforms-tab/platforms-tab.component';
import { StationActions } from '../../components/station-actions/station-actions.component';
import { TimetableTab } from '../../components/timetable-tab/timetable-tab.component';
import { signName } from '../../rules/station-names';
import { useT } from '../../strings';
import { TABS, useStationDetail } from './station-detail.view-model';

const TAB_VIEWS = {
  timetable: TimetableTab,
  floorPlan: FloorPlanTab,
  lockers: LockersTab,
  platforms: PlatformsTab,
  crowding: CrowdingTab,
};

export function StationDetailScreen() {
  const t = useT();
  const format = useFormat();
  const detail = useStationDetail();
  const { stationId, station, lines, isFavourite, tab } = detail;
  const TabView = TAB_VIEWS[tab];

  return (
    <Screen
      title={station ? signName(station, format.language) : t('sections')}
      subtitle={joinParts(
        format.language === 'ja' && station?.kana,
        station?.region && format.name(station.region),
        lines.length > 0 && t('lineCount', { count: lines.length }),
      )}
      actions={
        <IconButton
          icon={isFavourite ? 'star' : 'star-outline'}
          colour={isFavourite ? 'warningSolid' : 'accent'}
          label={t(isFavourite ? 'unstar' : 'star')}
          onPress={detail.toggleFavourite}
        />
      }
      pinned={
        <>
          <StationActions stationId={stationId} lines={lines} />
          <TabStrip
            label={t('sections')}
            options={TABS.map(value => ({ value, label: t(`tab.${value}`) }))}
            value={tab}
            onChange={detail.setTab}
          />
        </>
      }
      savedAt={detail.savedAt}
      onRefresh={detail.refresh}
      scroll={tab !== 'timetable'}
    >
      <TabView
        stationId={stationId}
        wish={detail.wish}
        onWish={detail.onWish}
        onRefresh={detail.refresh}
      />
    </Screen>
  );
}
