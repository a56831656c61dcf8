const INK = '#1c1c1e';
const MUTED = '#55555a';
const [WIDTH, HEIGHT] = [1200, 1000];

const box = (x, y, width, height, fill, radius = 10, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" ${more}/>`;

/** `Japanese|English`, one above the other and centred. */
function words(x, y, both, size = 32, ink = INK) {
  const [japanese, english] = both.split('|');
  return `<g text-anchor="middle" fill="${ink}">
    <text x="${x}" y="${y}" font-size="${size}" font-weight="700">${japanese}</text>
    <text x="${x}" y="${y + size * 0.9}" font-size="${size * 0.72}">${english}</text></g>`;
}

const SYMBOLS = {
  lift: [
    '#0066cc',
    'M-14-3l14-17 14 17zM-14 3l14 17 14-17z',
    'エレベーター|Lift',
  ],
  stairs: ['#55555a', 'M-20 18v-10h10v-9h10v-9h10v-9h10v37z', '階段|Stairs'],
  lockers: [
    '#8f5300',
    'M-19-8h11v-9h16v9h11v26h-38zM-3-12v4h6v-4z',
    'ロッカー|Lockers',
  ],
  toilets: [
    '#187533',
    'M-15-19h9v9h-9zM-17-7h13v26h-13zM6-19h9v9h-9zM6-7h9l6 26h-21z',
    'トイレ|Toilets',
  ],
};

function symbol(x, y, name) {
  const [colour, path] = SYMBOLS[name];
  return `<g transform="translate(${x} ${y})">${box(-29, -29, 58, 58, colour)}
    <path d="${path}" fill="#fff" fill-rule="evenodd"/></g>`;
}

const key = () =>
  Object.entries(SYMBOLS)
    .map(
      ([name, [, , label]], i) =>
        symbol(90 + i * 285, 945, name) +
        words(205 + i * 285, 942, label, 24, MUTED),
    )
    .join('');

/** Where each side's gates and exit sign stand, and which way the gates run. */
const SIDES = {
  north: { gate: [600, 290, 0], sign: [600, 175] },
  south: { gate: [600, 730, 0], sign: [600, 825] },
  west: { gate: [290, 510, 90], sign: [145, 500] },
  east: { gate: [910, 510, 90], sign: [1055, 500] },
};

function exit(side, name) {
  const { gate, sign } = SIDES[side];
  const posts = [-2, -1, 0, 1, 2].map(i =>
    box(i * 40 - 6, -26, 12, 52, INK, 5),
  );
  return `<g transform="translate(${gate[0]} ${gate[1]}) rotate(${gate[2]})">
      ${box(-86, -8, 172, 16, '#fff6d6', 0)}${posts.join('')}</g>
    ${box(sign[0] - 112, sign[1] - 44, 224, 92, '#ffd400')}${words(...sign, name, 30)}`;
}

function concourse({ exits, lockers }) {
  const ways = [430, 600, 770].map(
    x => symbol(x - 34, 610, 'stairs') + symbol(x + 34, 610, 'lift'),
  );
  return [
    box(20, 120, 1160, 770, '#f0f1f4', 24),
    box(
      290,
      290,
      620,
      440,
      '#fff6d6',
      16,
      `stroke="${MUTED}" stroke-width="5"`,
    ),
    words(600, 440, '改札内|Inside the gates', 36),
    words(600, 530, 'のりばへ|To the platforms', 26, MUTED),
    ...ways,
    symbol(850, 350, 'toilets'),
    ...lockers.map(([x, y]) => symbol(x, y, 'lockers')),
    ...Object.entries(exits).map(([side, name]) => exit(side, name)),
  ];
}

function platforms({ lines }) {
  const pitch = 760 / lines.length;
  return lines.flatMap(([name, colour], i) => {
    const y = 130 + (i + 0.5) * pitch;
    const track = offset => box(20, y + offset - 5, 1160, 10, colour, 0);
    return [
      track(-66),
      track(66),
      box(70, y - 48, 1060, 96, '#f0f1f4'),
      symbol(180, y, 'stairs'),
      words(470, y - 2, name, 30),
      symbol(760, y, 'lift'),
      symbol(1020, y, 'stairs'),
    ];
  });
}

const plan = (title, parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${box(0, 0, WIDTH, HEIGHT, '#fff', 0)}
    <text x="30" y="76" font-size="48" font-weight="700" fill="${INK}">${title}</text>
    ${words(1070, 52, '図は一例です|Not the real layout', 22, MUTED)}
    ${parts.join('')}${key()}</svg>`;

const YAMANOTE = ['山手線|Yamanote Line', '#80c241'];
const CHUO = ['中央線快速|Chuo Line (Rapid)', '#f15a22'];
const SAIKYO = ['埼京線|Saikyo Line', '#00ac9a'];
const KEIHIN = ['京浜東北線|Keihin-Tohoku Line', '#00b2e5'];
const SHINKANSEN = ['新幹線|Shinkansen', '#008803'];
const INSIDE = [350, 350];

/** By the name of the picture's file. */
export const floorPlans = {
  'tokyo-2f': plan(
    '東京 Tokyo 2F',
    platforms({ lines: [CHUO, YAMANOTE, KEIHIN, SHINKANSEN] }),
  ),
  'tokyo-1f': plan(
    '東京 Tokyo 1F',
    concourse({
      exits: {
        west: '丸の内中央口|Marunouchi Exit',
        east: '八重洲中央口|Yaesu Exit',
        north: '日本橋口|Nihombashi Exit',
      },
      lockers: [INSIDE, [1055, 640]],
    }),
  ),
  'shinjuku-2f': plan(
    '新宿 Shinjuku 2F',
    concourse({
      exits: { south: '南口|South Exit', east: '東南口|Southeast Exit' },
      lockers: [[800, 825]],
    }),
  ),
  'shinjuku-1f': plan(
    '新宿 Shinjuku 1F',
    platforms({
      lines: [
        SAIKYO,
        CHUO,
        YAMANOTE,
        ['中央・総武線|Chuo-Sobu Line', '#ffd400'],
      ],
    }),
  ),
  'shinjuku-b1': plan(
    '新宿 Shinjuku B1',
    concourse({
      exits: {
        west: '西口|West Exit',
        east: '東口|East Exit',
        north: '丸ノ内線|Marunouchi Line',
      },
      lockers: [INSIDE, [1055, 640]],
    }),
  ),
  'shibuya-2f': plan(
    '渋谷 Shibuya 2F',
    platforms({ lines: [YAMANOTE, SAIKYO] }),
  ),
  'shibuya-1f': plan(
    '渋谷 Shibuya 1F',
    concourse({
      exits: {
        west: 'ハチ公口|Hachiko Exit',
        east: '宮益坂口|Miyamasuzaka Exit',
        south: '南口|South Exit',
      },
      lockers: [INSIDE, [145, 640]],
    }),
  ),
  'ueno-2f': plan(
    '上野 Ueno 2F',
    platforms({
      lines: [YAMANOTE, KEIHIN, ['宇都宮線|Utsunomiya Line', '#f68b1e']],
    }),
  ),
  'ueno-1f': plan(
    '上野 Ueno 1F',
    concourse({
      exits: {
        west: '公園口|Park Exit',
        south: '中央口|Central Exit',
        north: '入谷口|Iriya Exit',
      },
      lockers: [INSIDE, [145, 640]],
    }),
  ),
  'sendai-2f': plan(
    '仙台 Sendai 2F',
    concourse({
      exits: { west: '西口|West Exit', east: '東口|East Exit' },
      lockers: [[145, 640]],
    }),
  ),
  'sendai-1f': plan(
    '仙台 Sendai 1F',
    platforms({
      lines: [
        ['東北本線|Tohoku Main Line', '#3cb371'],
        ['仙山線|Senzan Line', '#72bc4a'],
      ],
    }),
  ),
};
