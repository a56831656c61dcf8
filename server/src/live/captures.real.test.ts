import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { liveOf } from '../../test/live-feeds';
import { realData } from '../../test/real-data';
import { startBackend } from '../../test/test-backend';
import { decodeRealtime } from '../formats/gtfs-realtime';

const capture = name => readFileSync(realData(`data/realtime/${name}.pb`));

async function replay(feed, name) {
  const bytes = capture(name);
  const message = decodeRealtime(bytes);
  const server = await startBackend({
    feeds: { f: realData(`data/gtfs/${feed}.zip`) },
    now: new Date(Number(message.header.timestamp) * 1000).toISOString(),
  });
  const live = liveOf(server, 'f');
  const receipt = (await live.postBytes(bytes)).json();

  const { network } = server.backend.directory.current;
  const [stated, served] = [[], []];
  for (const { tripUpdate } of message.entity) {
    const { tripId } = tripUpdate.trip;
    if (receipt.unknownTripIds.includes(tripId)) continue;
    const { calls } = await live.trip(tripId);
    for (const { stopId, arrival, departure } of tripUpdate.stopTimeUpdate) {
      const station = network.stations[network.findStation(`f:${stopId}`)];
      const call = calls.find(({ stationId }) => stationId === station.id);
      for (const [event, field] of [
        [arrival, 'arr'],
        [departure, 'dep'],
      ]) {
        if (!event || !call) continue;
        stated.push(`${tripId} ${stopId} ${field} ${Number(event.time)}`);
        served.push(
          `${tripId} ${stopId} ${field} ${Date.parse(call[field]) / 1000}`,
        );
      }
    }
  }
  return { ...server, live, receipt, stated, served };
}

it("gives the times in Caltrain's capture, and places its vehicles", async () => {
  const { live, get, receipt, stated, served } = await replay(
    'us-caltrain',
    'ct-trip-updates',
  );
  expect(receipt).toMatchObject({ applied: 19, unknownTrips: 0 });
  expect(stated.length).toBeGreaterThan(300);
  expect(served).toEqual(stated);

  const vehicles = await live.postBytes(capture('ct-vehicle-positions'));
  expect(vehicles.json()).toMatchObject({ applied: 14, unplaced: 0 });
  const trains = await get('/positions', { lineId: 'f:L1' });
  const train = trains.find(({ tripId }) => tripId === 'f:124');
  expect(train.fromStationId).toBe('f:lawrence');
});

it("gives the times in BART's capture, and counts its unknown trips", async () => {
  const { receipt, stated, served } = await replay(
    'us-bart',
    'bart-trip-updates',
  );
  expect(receipt).toMatchObject({ applied: 65, unknownTrips: 26 });
  expect(stated.length).toBeGreaterThan(1000);
  // One trip lists its stops out of order, with times that no train could keep.
  const differing = stated.filter((time, i) => time !== served[i]);
  expect(new Set(differing.map(time => time.split(' ')[0]))).toEqual(
    new Set(['3711056WKDY']),
  );
});
