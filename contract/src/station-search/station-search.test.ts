import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createStationFinder, foldName, nearestStations } from '.';

const station = (name, kana, size = 1, more = {}) => ({
  id: name,
  name,
  kana,
  size,
  lat: 35,
  lon: 139,
  lineIds: [],
  ...more,
});

const STATIONS = [
  station('東京テレポート', 'とうきょうてれぽーと', 9000),
  station('東京', 'とうきょう', 4000, { nameEn: 'Tokyo', codes: ['JY01'] }),
  station('新宿', 'しんじゅく', 5000, { codes: ['JY17', 'M08'] }),
  station('西新宿', 'にししんじゅく', 6000),
  station('新宿三丁目', 'しんじゅくさんちょうめ', 1500),
  station('品川', 'しながわ', 7000),
  station('新橋', 'しんばし', 3000, { nameEn: 'Shimbashi' }),
  station('市ケ谷', 'いちがや'),
  station('八丁堀', 'はっちょうぼり'),
  station('御茶ノ水', 'おちゃのみず'),
  station('大宮', 'おおみや'),
  station('大野', 'おおの', 50),
  station('小野', 'おの', 5),
  station('府中', 'ふちゅう'),
  station('新大久保', 'しんおおくぼ'),
  station('ファミリー公園前', 'ふぁみりーこうえんまえ'),
  station('押上〈スカイツリー前〉', 'おしあげ'),
  station('羽田空港第１ターミナル', '', 1, {
    nameEn: 'Haneda Airport Terminal 1',
  }),
  station('霞ケ関', 'かすみがせき', 900),
  station('霞ヶ関', 'かすみがせき', 200, { lat: 35.36 }),
];
const finder = createStationFinder(STATIONS);
const names = query => finder.search(query).map(found => found.name);

describe('foldName', () => {
  it.each([
    ['市ｹ谷', '市ヶ谷', '市ケ谷', '市が谷駅'],
    ['四ツ谷', '四ッ谷', '四つ谷'],
    ['ｼﾝｼﾞｭｸ', 'シンジュク', 'しんじゆく'],
    ['三ノ宮', '三の宮', '三之宮'],
    ['龍ケ崎市', '竜ヶ﨑市'],
    ['Shimbashi', 'SHIN-BASHI', 'Ｓｈｉｎ ｂａｓｈｉ'],
    ['Tōkyō', 'Tôkyô', 'Tokyo'],
    ['押上〈スカイツリー前〉', '押上（スカイツリー前）'],
  ])('gives %s one spelling', (...spellings) => {
    expect(new Set(spellings.map(foldName)).size).toBe(1);
  });

  it.each([
    ['おおの', 'おの'],
    ['かすが', 'かずが'],
    ['函館', '函館駅前'],
    ['Gate 1-2', 'Gate 12'],
    ['駅', ''],
    ['ビール園', 'ビル園'],
  ])('keeps %s and %s apart', (a, b) => {
    expect(foldName(a)).not.toBe(foldName(b));
  });
});

describe('station search', () => {
  it('known fault: Tokyo, Tōkyō, toukyou, とうきょう, 東京駅 all find 東京 first', () => {
    for (const query of ['Tokyo', 'Tōkyō', 'toukyou', 'とうきょう', '東京駅']) {
      expect(names(query)).toEqual(['東京', '東京テレポート']);
    }
  });

  it('known fault: 市ｹ谷, 市ヶ谷 and 市ケ谷 are one station, but 霞ケ関 and 霞ヶ関 stay two', () => {
    for (const query of ['市ｹ谷', '市ヶ谷', '市ケ谷']) {
      expect(names(query)).toEqual(['市ケ谷']);
    }
    expect(names('霞ヶ関')).toEqual(['霞ケ関', '霞ヶ関']);
  });

  it.each([
    ['新宿', 'sinzyuku', 'shinnjyuku', 'シンジュク', 'jy17', 'M-8', 'ＪＹ１７'],
    ['新橋', 'shinbashi', 'simbasi', 'Shimbashi Station', 'しんばしえき'],
    ['八丁堀', 'hatchobori', 'hacchoubori', 'hattyoubori'],
    ['御茶ノ水', 'ochanomizu', 'otyanomidu', '御茶の水'],
    ['大宮', 'omiya', 'Ohmiya', 'oomiya', 'おうみや'],
    ['府中', 'fuchu', 'hutyuu'],
    ['新大久保', "Shin'ōkubo", 'shin-okubo', 'sinnookubo'],
    ['ファミリー公園前', 'famiri-koenmae', 'famiriikouenmae'],
    ['押上〈スカイツリー前〉', '押上', 'スカイツリー'],
    ['羽田空港第１ターミナル', 'haneda airport', '第1ターミナル', 'terminal 1'],
  ])('finds %s however it is spelt', (name, ...queries) => {
    for (const query of queries) expect(names(query)[0], query).toBe(name);
  });

  it.each([
    ['新橋', 'shimbashi station'],
    ['新宿', 'sinzyuku'],
    ['八丁堀', 'hatchoubori'],
    ['八丁堀', 'hattyoubori'],
    ['御茶ノ水', 'otyanomidu'],
    ['大宮', 'ohmiya'],
    ['府中', 'hutyuu'],
  ])('keeps %s listed at every keystroke of "%s"', (name, typed) => {
    for (let length = 1; length <= typed.length; length++) {
      const query = typed.slice(0, length);
      expect(names(query), query).toContain(name);
    }
  });

  it('reads a syllable that a Japanese keyboard has not converted yet', () => {
    expect(names('しんｊ')).toEqual(['新宿', '新宿三丁目']);
  });

  it('ranks exact, then beginning, then containing; bigger first within each', () => {
    expect(names('新宿')).toEqual(['新宿', '新宿三丁目', '西新宿']);
    expect(names('おの').slice(0, 2)).toEqual(['小野', '大野']);
    expect(names('しん').slice(0, 2)).toEqual(['新宿', '新橋']);
    expect(finder.search('shi', 2).map(s => s.name)).toEqual(['品川', '新宿']);
  });

  it('finds nothing for blanks and punctuation, and survives any text', () => {
    for (const query of ['', ' ', '\n', '-', '.*']) {
      expect(names(query)).toEqual([]);
    }
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), query => {
        const found = names(query);
        expect(new Set(found).size).toBe(found.length);
      }),
      { seed: 6 },
    );
  });

  it('indexes in slices, biggest stations first', () => {
    const many = Array.from({ length: 1000 }, (_, i) =>
      station(`駅${i}号`, '', i),
    );
    const growing = createStationFinder(many);
    expect(growing.indexMore()).toBe(true);
    expect(growing.searchIndexed('駅999号')).toEqual([many[999]]);
    expect(growing.searchIndexed('駅0号')).toEqual([]);
    expect(growing.search('駅0号')).toEqual([many[0]]);
    expect(growing.indexMore()).toBe(false);
  });
});

it('lists the nearest stations with their distance, and none that is far away', () => {
  const at = (name, lat) => station(name, '', 1, { lat });
  const stations = [at('far', 36), at('second', 35.01), at('first', 34.999)];
  const found = nearestStations(stations, { lat: 35, lon: 139 });
  expect(found.map(n => [n.station.name, Math.round(n.metres)])).toEqual([
    ['first', 111],
    ['second', 1112],
  ]);
});
