const INK = '#1c1c1e';
const RED = '#c4211a';

/** Position, names, and where the names stand. */
const STATIONS = {
  mitaka: [110, 400, '三鷹', 'Mitaka', 0, -58],
  ogikubo: [260, 400, '荻窪', 'Ogikubo', 0, -58],
  nakano: [410, 400, '中野', 'Nakano', -48, -58],
  shinjuku: [600, 400, '新宿', 'Shinjuku', -62, -58],
  yotsuya: [770, 400, '四ツ谷', 'Yotsuya', 0, -58],
  ochanomizu: [920, 400, '御茶ノ水', 'Ochanomizu', 0, 54],
  tokyo: [1080, 500, '東京', 'Tokyo', 60, 0],
  takadanobaba: [600, 250, '高田馬場', 'Takadanobaba', 90, -48],
  otemachi: [1010, 330, '大手町', 'Otemachi', -78, 6],
  ueno: [1080, 250, '上野', 'Ueno', 60, 0],
  shibuya: [600, 580, '渋谷', 'Shibuya', -66, 0],
};

const LINES = [
  [
    '#80c241',
    'M600 400V190q0-30 30-30H1050q30 0 30 30V610q0 30-30 30H630q-30 0-30-30Z',
  ],
  ['#009bbf', 'M410 400V360L520 250H930L1010 330'],
  ['#f62e36', 'M260 400L340 480H520L586 414H756L842 500H1080'],
  ['#f15a22', 'M60 400H980L1080 500'],
];

const LEGEND = [
  ['#f15a22', '中央線快速 Chuo Rapid'],
  ['#f62e36', '丸ノ内線 Marunouchi'],
  ['#009bbf', '東西線 Tozai'],
  ['#80c241', '山手線 Yamanote'],
];

const text = (x, y, size, words, more = '') =>
  `<text x="${x}" y="${y}" font-size="${size}" ${more}>${words}</text>`;

const track = ([colour, path]) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="12" stroke-linejoin="round"/>`;

const station = ([x, y, name, nameEn, dx, dy]) => `
  <circle cx="${x}" cy="${y}" r="17" fill="#fff" stroke="${INK}" stroke-width="5"/>
  <g text-anchor="middle">
    ${text(x + dx, y + dy, 26, name, 'font-weight="700"')}${text(x + dx, y + dy + 22, 17, nameEn)}
  </g>`;

const legendItem = ([colour, words], i) =>
  track([colour, `M${40 + i * 290} 712h36`]) +
  text(86 + i * 290, 719, 20, words);

/** The sample network's disruption display, as a station's screen would show it. */
export const disruptionMap = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" fill="${INK}">
  <rect width="1200" height="750" fill="#fff"/>
  <rect width="1200" height="110" fill="#12283f"/>
  <g fill="#fff">
    ${text(40, 52, 34, '中央線快速　新宿〜中野　運転見合わせ', 'font-weight="700"')}
    ${text(40, 90, 24, 'Chuo Line (Rapid) suspended between Shinjuku and Nakano')}
    ${text(1160, 66, 28, '表示例 SAMPLE', 'text-anchor="end" font-weight="700"')}
  </g>
  ${LINES.map(track).join('')}
  <path d="M410 400H600" stroke="#fff" stroke-width="14"/>
  <path d="M410 400H600" stroke="${RED}" stroke-width="12" stroke-dasharray="12 9"/>
  <circle cx="505" cy="400" r="24" fill="${RED}"/>
  <path d="M494 389l22 22m0-22l-22 22" stroke="#fff" stroke-width="6"/>
  ${Object.values(STATIONS).map(station).join('')}
  ${LEGEND.map(legendItem).join('')}
</svg>`;
