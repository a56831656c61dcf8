import type { LiveReceipt, PositionReport } from '@ttr/contract';
import type { Clock } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Source } from '../../core/source';
import { tripNewsOf, type RealtimeMessage } from '../../formats/gtfs-realtime';
import type { StatusService } from '../../status';
import type { Railway } from '../state/places';
import type { ReportStore } from '../state/report-store';
import { takeIn, withdrawOmitted } from './intake';
import { readPosition } from './read-position';
import { readRealtime } from './read-realtime';

/** Each resolves once what it took in is stored, and visible to every reader. */
export interface Ingest {
  takePositions(records: readonly PositionReport[]): Promise<LiveReceipt>;
  takeRealtime(feed: string, message: RealtimeMessage): Promise<LiveReceipt>;
}

export function openIngest(parts: {
  clock: Clock;
  railway: Source<Railway>;
  store: ReportStore;
  status: StatusService;
}): Ingest {
  const { clock, railway, store, status } = parts;
  /** Who has spoken through each feed. A message with no trips, as at night, speaks for them. */
  const speakers = new Map<string, Set<string>>();

  function speakersOf(feed: string): Set<string> {
    const { feeds, operators } = railway.current.network;
    if (!feeds.some(({ name }) => name === feed)) {
      const imported = feeds.map(({ name }) => name).join(', ') || 'none';
      throw new Refusal(
        'unknown-feed',
        `There is no feed "${feed}". Imported feeds: ${imported}.`,
        404,
      );
    }
    const own = operators.filter(operator => operator.feed === feed);
    const known =
      speakers.get(feed) ?? new Set(own.length === 1 ? [own[0].id] : []);
    speakers.set(feed, known);
    return known;
  }

  return {
    async takePositions(records) {
      const { receipt, operatorIds } = await store.update(known => {
        const { current } = railway;
        const readings = records.map(record => readPosition(current, record));
        return takeIn(current.network, known, readings, clock.now());
      });
      await status.heardFrom(operatorIds);
      return receipt;
    },

    async takeRealtime(feed, message) {
      const usualSpeakers = speakersOf(feed);
      const news = tripNewsOf(message, clock.now());
      const { receipt, operatorIds } = await store.update(known => {
        const { current } = railway;
        const readings = readRealtime(current, feed, news);
        const intake = takeIn(current.network, known, readings, clock.now());
        // Vehicles and alerts often come in messages of their own, which say nothing of the rest.
        if (news.complete && news.trips.length > 0) {
          withdrawOmitted(current.network, known, intake, {
            feed,
            sentAt: news.sentAt,
          });
        }
        return intake;
      });
      await status.takeAlerts(feed, message);
      for (const id of operatorIds) usualSpeakers.add(id);
      const noTrips = news.trips.length + news.vehicles.length === 0;
      await status.heardFrom(noTrips ? usualSpeakers : operatorIds);
      return receipt;
    },
  };
}
