import type { RealtimeMessage } from '../../formats/gtfs-realtime';
import type { Scene } from '../present-incident';
import { resolved, revised, says, type Report } from '../report';
import { incidentsOf } from './alert-incidents';

const DIFFERENTIAL = 1;

/** The editor's ids hold no slash, so the two never meet. */
const incidentId = (feed: string, entityId: string, part: number) =>
  `${feed}/${encodeURIComponent(entityId)}${part > 0 ? `/${part}` : ''}`;

const entityOf = ({ id }: Report) => decodeURIComponent(id.split('/')[1]);

/**
 * Whether a message that lacks an alert thereby ends it. Many feeds send alerts, trip updates and
 * vehicles apart, so a message of trains alone ends only alerts that came bundled with trains.
 */
function withdrawalsIn(message: RealtimeMessage): (report: Report) => boolean {
  const entities = message.entity ?? [];
  if (Number(message.header.incrementality) === DIFFERENTIAL) {
    const replaced = entities.filter(
      entity => entity.isDeleted || entity.alert,
    );
    const ids = new Set(replaced.map(entity => entity.id));
    return report => ids.has(entityOf(report));
  }
  const ofAlerts =
    entities.length === 0 || entities.some(entity => entity.alert);
  return report => ofAlerts || Boolean(report.feed?.bundled);
}

/** The reports that a feed's message changes, as they are afterwards. */
export function applyAlerts(
  scene: Scene,
  reports: ReadonlyMap<string, Report>,
  name: string,
  message: RealtimeMessage,
): Report[] {
  const entities = message.entity ?? [];
  const bundled = entities.some(entity => entity.tripUpdate ?? entity.vehicle);
  const after = new Map<string, Report>();

  for (const { id: entityId, alert, isDeleted } of entities) {
    if (!alert || isDeleted) continue;
    incidentsOf(scene, name, alert).forEach((facts, part) => {
      const id = incidentId(name, entityId, part);
      const known = reports.get(id);
      // An alert that the editor resolved stays so until the feed says something new.
      const report =
        known?.feed?.listed && says(known, facts)
          ? known
          : revised(known, id, facts, scene.now);
      after.set(id, { ...report, feed: { name, bundled, listed: true } });
    });
  }

  const withdraws = withdrawalsIn(message);
  for (const report of reports.values()) {
    const { feed, id } = report;
    if (feed?.name !== name || !feed.listed || after.has(id)) continue;
    if (withdraws(report)) {
      after.set(id, {
        ...resolved(report, scene.now),
        feed: { ...feed, listed: false },
      });
    }
  }
  return [...after.values()];
}
