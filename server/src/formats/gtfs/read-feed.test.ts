import { strToU8, zipSync } from 'fflate';
import {
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { scratchFolder } from '../../../test/scratch';
import { tinyFeed } from '../../../test/tiny-feed';
import { LIMITS } from './faults';
import { readFeed } from './read-feed';

const TRIPS = [
  'Red r1: 東京 08:00, B 08:10 08:12, C 24:25',
  'Red r2 down: C 09:00, B 09:10',
];
const STOP_TIMES =
  'trip_id,arrival_time,departure_time,stop_id,stop_sequence\n';
const R2 = 'r2,9:00:00,9:00:00,C,1\nr2,9:10:00,9:10:00,B,2\n';

const filesOf = folder =>
  readdirSync(folder).map(name => [
    name,
    readFileSync(join(folder, name), 'utf8'),
  ]);

function rewritten(change) {
  const folder = tinyFeed(TRIPS);
  for (const [name, text] of filesOf(folder)) {
    writeFileSync(join(folder, name), change(text, name));
  }
  return folder;
}

function zipped(prefixes = [''], change = bytes => bytes) {
  const entries = prefixes.flatMap(prefix =>
    filesOf(tinyFeed(TRIPS)).map(([name, text]) => [
      prefix + name,
      strToU8(text),
    ]),
  );
  const path = join(scratchFolder(), 'feed.zip');
  writeFileSync(
    path,
    change(Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }))),
  );
  return path;
}

const withStopTimes = rows =>
  readFeed(tinyFeed(TRIPS, { stop_times: STOP_TIMES + rows + R2 }));

const firstTripMinutes = ({ feed }) =>
  Array.from(
    feed.times.arr.subarray(0, feed.patterns[0].length),
    time => time / 60,
  );

describe('files as people save them', () => {
  it.each([
    ['a byte-order mark', text => `\uFEFF${text}`],
    ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
    ['old Mac line ends', text => text.replaceAll('\n', '\r')],
    ['mixed line ends', text => text.replace('\n', '\r\n')],
    ['no last line end', text => text.trimEnd()],
    ['semicolons', text => text.replaceAll(',', ';')],
    ['tabs', text => text.replaceAll(',', '\t')],
    ['quotes round every cell', text => text.replace(/[^,\n]+/g, '"$&"')],
    ['spaces round cells', text => text.replaceAll(',', ' , ')],
    ['a title and empty rows', text => `時刻表 2027,,\n\n${text}\n,,,\n`],
    [
      'headings in capitals',
      text => text.replace(/.*/, head => head.toUpperCase()),
    ],
    ['times without seconds', text => text.replace(/(\d\d:\d\d):00/g, '$1')],
    ['full-width digits', text => text.replaceAll('08:', '０８：')],
    ['dates with slashes', text => text.replaceAll('20270101', '2027/1/1')],
    ['numbers with exponents', text => text.replaceAll(',139', ',1.39E+02')],
  ])('reads %s like a clean file', async (_, change) => {
    expect(await readFeed(rewritten(change))).toEqual(
      await readFeed(tinyFeed(TRIPS)),
    );
  });

  it.each([
    ['its files inside a folder', () => zipped(['gtfs/2027/'])],
    [
      'a web page after its end',
      () => zipped([''], zip => Buffer.concat([zip, Buffer.from('<html>')])),
    ],
  ])('reads a zip with %s', async (_, make) => {
    expect(await readFeed(make())).toEqual(await readFeed(tinyFeed(TRIPS)));
  });

  it('asks for --encoding rather than garble Shift_JIS, and then reads it', async () => {
    const folder = rewritten(text =>
      Buffer.from(text.replaceAll('東京', '\x93\x8c\x8b\x9e'), 'latin1'),
    );
    await expect(readFeed(folder)).rejects.toThrow(
      /stops\.txt is not utf-8 .*--encoding: shift_jis/,
    );
    const { feed } = await readFeed(folder, { encoding: 'shift_jis' });
    expect(feed.stops[0].name).toBe('東京');
  });
});

describe('a broken feed', () => {
  it('names a missing file', async () => {
    const folder = tinyFeed(TRIPS);
    rmSync(join(folder, 'stop_times.txt'));
    await expect(readFeed(folder)).rejects.toThrow('lacks stop_times.txt');
  });

  it.each([
    [
      { stops: 'stop_id,stop_name\nA,A\n' },
      'stops.txt line 1: the header lacks stop_lat, stop_lon',
    ],
    [
      { stop_times: `${STOP_TIMES}${R2}r1,"8:00:00,,B,1\n` },
      'stop_times.txt line 4: a quote is never closed',
    ],
    [
      { stop_times: `${STOP_TIMES}r1,"8:00,,B,1\n${R2}r1,9:00",,C,2\n` },
      'stop_times.txt line 2: a quote is never closed',
    ],
    [
      { stop_times: `${STOP_TIMES}${'x'.repeat(LIMITS.rowBytes + 9)}\n` },
      'stop_times.txt line 2: the row is longer',
    ],
    [
      { stop_times: STOP_TIMES + R2 + 'r1,8:00:00,,Z,1\n'.repeat(11) },
      'stop_times.txt line 4: stop_id "Z" is not a usable row of stops.txt. 11 of its 13 rows',
    ],
    [{ stop_times: STOP_TIMES }, 'stop_times.txt has no rows'],
    [
      { agency: 'agency_name,agency_timezone\nOp,JST+9\n' },
      'agency.txt line 2: agency_timezone "JST+9" is not a time zone',
    ],
    [
      {
        frequencies: `trip_id,start_time,end_time,headway_secs\nr1,0:00:00,999:00:00,1\n`,
      },
      'frequencies.txt line 2: it makes more than',
    ],
  ])('names its file, line and cause: %#', async (tables, message) => {
    await expect(readFeed(tinyFeed(TRIPS, tables))).rejects.toThrow(message);
  });

  it('is refused when the zip is damaged, cut short or holds two feeds', async () => {
    const damaged = zipped([''], zip =>
      zip.fill('9', zip.indexOf('08:10') + 1, zip.indexOf('08:10') + 2),
    );
    await expect(readFeed(damaged)).rejects.toThrow(
      'stop_times.txt cannot be unzipped',
    );
    await expect(
      readFeed(zipped([''], zip => zip.subarray(0, 500))),
    ).rejects.toThrow('cut short');
    await expect(readFeed(zipped(['a/', 'b/']))).rejects.toThrow(
      'several feeds (a, b)',
    );
  });

  it('is refused unread when it is past the size limit', async () => {
    const folder = tinyFeed(TRIPS);
    truncateSync(join(folder, 'stop_times.txt'), LIMITS.unzippedBytes + 1);
    await expect(readFeed(folder)).rejects.toThrow('more than 4 GB');
  });
});

describe('stop times', () => {
  it('sorts them, and shares blank times out by distance', async () => {
    const read = await withStopTimes(
      'r1,8:20:00,,C,30\nr1,,,B,20\nr1,,8:00:00,東京,10\n',
    );
    expect(firstTripMinutes(read)).toEqual([480, 490, 500]);
  });

  it('reads 00:05 after 23:55 as 24:05', async () => {
    const read = await withStopTimes('r1,23:55:00,,B,1\nr1,00:05:00,,C,2\n');
    expect(firstTripMinutes(read)).toEqual([1435, 1445]);
  });

  it('reports a stray bad row and keeps the rest of its trip', async () => {
    const read = await withStopTimes(
      'r1,8:00:00,,東京,1\n\nr1,8:61:00,,B,2\nr1,8:20:00,,C,3\n',
    );
    expect(firstTripMinutes(read)).toEqual([480, 500]);
    expect(read.skipped).toEqual([
      {
        file: 'stop_times.txt',
        count: 1,
        examples: [
          {
            line: 4,
            cause: 'arrival_time "8:61:00" is not a time such as 08:05:00',
          },
        ],
      },
    ]);
  });

  it('leaves out a trip whose times run backwards', async () => {
    const { feed, skipped } = await withStopTimes(
      'r1,8:30:00,,B,1\nr1,8:20:00,,C,2\n',
    );
    expect(feed.trips.map(trip => trip.pattern)).toEqual([-1, 0]);
    expect(skipped[0].examples[0]).toMatchObject({ line: 3 });
  });
});

describe('translations', () => {
  const named = async translations =>
    (await readFeed(tinyFeed(TRIPS, { translations }))).feed.stops[0];

  it('prefers a row for the record to one for the value', async () => {
    expect(
      await named(`table_name,field_name,language,translation,record_id,field_value
stops,stop_name,en,Tokyo,東京,
stops,stop_name,en,Tokio,,東京
stops,stop_name,ja-Hrkt,トウキョウ,,東京`),
    ).toMatchObject({ name: '東京', nameEn: 'Tokyo', kana: 'とうきょう' });
  });

  it("takes the old format's Japanese row for the real name", async () => {
    expect(
      await named(
        'trans_id,lang,translation\n東京,ja,東京駅前\n東京,EN,Tokyo Sta.',
      ),
    ).toMatchObject({ name: '東京駅前', nameEn: 'Tokyo Sta.' });
  });
});
