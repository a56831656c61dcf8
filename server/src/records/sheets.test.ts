import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startDesk } from '../../test/editor-desk';

const HEADER = 'stationId,lockerId,location,size,free,total,updatedAt';
const FIRST = 't:A,east,東口,S,3,20,2027-01-06T09:00:00+09:00';
const SECOND = 't:B,west,"西口 ""北""",XL,0,1200,2027-01-06T09:00:00+09:00';
const CLEAN = `${HEADER}\n${FIRST}\n${SECOND}\n`;

const updatedAt = '2027-01-06T09:00:00+09:00';
const ROWS = [
  {
    stationId: 't:A',
    lockerId: 'east',
    location: '東口',
    size: 'S',
    free: 3,
    total: 20,
    updatedAt,
  },
  {
    stationId: 't:B',
    lockerId: 'west',
    location: '西口 "北"',
    size: 'XL',
    free: 0,
    total: 1200,
    updatedAt,
  },
];

/** 市ヶ谷 and 東口, as Excel saves them. */
const SHIFT_JIS = Buffer.from(
  `${HEADER}\r\n\x8e\x73\x83\x96\x92\x4a,east,\x93\x8c\x8c\xfb,S,3,20,2027/1/6 9:00\r\n`,
  'latin1',
);

let desk;
beforeAll(async () => {
  desk = await startDesk();
});
beforeEach(() => desk.withdraw('lockers', '?all'));

async function faultsOf(body, query = '') {
  const reply = await desk.put('lockers', body, query);
  expect(reply.statusCode).toBe(400);
  expect(await desk.rows('lockers')).toEqual([]);
  return reply.json().error.message.split('\n  ').slice(1);
}

describe('a sheet as editors save it', () => {
  it.each(
    Object.entries({
      clean: CLEAN,
      semicolons: CLEAN.replaceAll(',', ';'),
      tabs: CLEAN.replaceAll(',', '\t'),
      'a byte-order mark': `\ufeff${CLEAN}`,
      'mixed line ends': `${HEADER}\r\n${FIRST}\r${SECOND}`,
      'a title': `[速報] "ロッカー; 1月,,\n\n${CLEAN}`,
      'empty rows': `${HEADER}\n\n${FIRST}\n,,,,,,\n${SECOND}\n${',,,,,,\n'.repeat(200_000)}`,
      'empty columns': CLEAN.replace(/^(.+)$/gm, ',$1,,'),
      'spaces around cells': CLEAN.replaceAll(',', ' , '),
      'a column of notes': `${HEADER},備考\n${FIRST},点検済み\n${SECOND}`,
      'a repeated header': `${HEADER}\n${FIRST}\n${HEADER}\n${SECOND}`,
      'other headings, names and spellings': [
        'Updated At,TOTAL,free,Size,location,locker_id,Station',
        '2027/1/6 9:00,２０,３,ｓ,東口,east,市ｹ谷駅',
        '2027年1月6日 9:00,"1,200",0,xl,"西口 ""北""",west,新宿',
      ].join('\n'),
      JSON: `\ufeff${JSON.stringify(ROWS, null, 2)}`,
    }),
  )('gives the same rows: %s', async (_name, text) => {
    expect((await desk.put('lockers', text)).json().added).toHaveLength(2);
    expect(await desk.rows('lockers')).toEqual(ROWS);
  });

  it('keeps empty cells in their columns between tabs', async () => {
    await desk.put(
      'lockers',
      'station\tlocationEn\tinsideGates\tlockerId\tlocation\tsize\tfree\ttotal\tupdatedAt\nA\t\t\teast\t東口\tS\t3\t20\t2027/1/6 9:00',
    );
    expect(await desk.rows('lockers')).toEqual([ROWS[0]]);
  });

  it('reads Shift_JIS only when told to, and never garbles names', async () => {
    expect((await faultsOf(SHIFT_JIS))[0]).toContain('--encoding shift_jis');
    expect(await faultsOf(CLEAN, '?encoding=shift_jis')).toEqual([
      'The file is UTF-8. Leave out --encoding.',
    ]);
    await desk.put('lockers', SHIFT_JIS, '?encoding=shift_jis');
    expect(await desk.rows('lockers')).toEqual([ROWS[0]]);
  });
});

describe('a faulty file', () => {
  it('names every fault by line, column and cause, and changes nothing', async () => {
    const text = [
      'January',
      HEADER,
      't:A,east,"two\r\nlines",S,3,20,2027/1/6',
      '',
      '住吉,a,x,XXL,three,20,2027/1/6',
      '渋谷,b,,S,1,20,1/6/2027',
      '市ケ谷,east,x,S,1,2,2027/1/6',
      't:B,c,x,S,5,4,2027/1/6',
      't:B,d,x,S,1,4,2027/1/6,stray',
    ].join('\r\n');
    expect(await faultsOf(text)).toEqual([
      'line 6, column stationId: 2 stations are called "住吉". Write the id of one: t:C, t:D.',
      'line 6, column size: "XXL" is not one of S, M, L, XL.',
      'line 6, column free: "three" is not a number.',
      'line 7, column stationId: The timetable has no station "渋谷".',
      'line 7, column location: A value is needed.',
      expect.stringMatching(/^line 7, column updatedAt: "1\/6\/2027" is not/),
      'line 8, column size: Line 3 has the same stationId, lockerId, size.',
      expect.stringMatching(/^line 9, column free: More lockers are free/),
      expect.stringMatching(/^line 10: "stray" stands under no heading/),
    ]);
  });

  it('names misspelt, repeated and missing columns', async () => {
    const header = HEADER.replace('location', 'locaton').replace(
      'total',
      'Free',
    );
    expect(await faultsOf(`${header}\n${FIRST}`)).toEqual([
      'line 1: There is no column "locaton". Did you mean location?',
      'line 1, column free: The column is given twice.',
      'line 1, column location: The column is missing.',
      'line 1, column total: The column is missing.',
    ]);
  });

  it('names the rows of a JSON array', async () => {
    const rows = [{ ...ROWS[0], free: {} }, 7, { ...ROWS[1], colour: 'red' }];
    expect(await faultsOf(rows)).toEqual([
      'row 1, column free: Expected one plain value.',
      'row 2: Expected an object with a field for each column.',
      expect.stringMatching(/^row 3: There is no column "colour"/),
    ]);
  });

  it.each([
    ['no header', FIRST, 'no header row'],
    ['nothing in it', '', 'no header row'],
    [
      'an open quote',
      `${HEADER}\n${FIRST}\nt:B,"a,x\n${SECOND}`,
      'line 3: A quotation mark',
    ],
    ['broken JSON', '[\n{"a":1,}]', 'line 2: The file is not valid JSON'],
    [
      'too many rows',
      `${HEADER}\n${`${FIRST}\n`.repeat(100_001)}`,
      'up to 100000 rows',
    ],
  ])('is refused with %s', async (_name, text, cause) => {
    expect(await faultsOf(text)).toEqual([expect.stringContaining(cause)]);
  });

  it('is refused over 20 MB', async () => {
    const reply = await desk.put('lockers', Buffer.alloc(21 * 1024 * 1024));
    expect(reply.statusCode).toBe(413);
    expect(reply.json().error.message).toContain('20 MB');
  });
});
