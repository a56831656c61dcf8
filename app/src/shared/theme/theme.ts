/** Plain names are for text, and reach 4.5:1 on the page, on cards and on their own soft fill. */
const lightColours = {
  page: '#f8f9fa',
  card: '#ffffff',
  raised: '#ececf0',
  hairline: '#e1e5e9',
  /** The edge or track of a control, at 3:1. */
  outline: '#8e8e93',
  scrim: '#00000066',
  text: '#1c1c1e',
  muted: '#636368',
  primary: '#0066cc',
  /** For icons and outlines: too light for small text. */
  accent: '#007aff',
  onPrimary: '#ffffff',
  tint: '#f0f8ff',
  success: '#187533',
  successSoft: '#e3f7e9',
  successSolid: '#34c759',
  warning: '#8f5300',
  warningSoft: '#fff2df',
  warningSolid: '#ff9500',
  danger: '#c4211a',
  dangerSoft: '#ffe9e7',
  dangerSolid: '#ff3b30',
};

export type Colour = keyof typeof lightColours;

const darkColours: Record<Colour, string> = {
  page: '#0e0e10',
  card: '#1c1c1e',
  raised: '#2f2f33',
  hairline: '#38383c',
  outline: '#7c7c82',
  scrim: '#000000a6',
  text: '#f2f2f7',
  muted: '#a6a6ad',
  primary: '#62b0ff',
  accent: '#409cff',
  onPrimary: '#04182e',
  tint: '#12283f',
  success: '#5fd981',
  successSoft: '#14301d',
  successSolid: '#30d158',
  warning: '#ffb84d',
  warningSoft: '#38280e',
  warningSolid: '#ff9f0a',
  danger: '#ff8a82',
  dangerSoft: '#3f1a18',
  dangerSolid: '#ff453a',
};

export const TONES = {
  neutral: { ink: 'muted', fill: 'raised' },
  primary: { ink: 'primary', fill: 'tint' },
  success: { ink: 'success', fill: 'successSoft' },
  warning: { ink: 'warning', fill: 'warningSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} as const satisfies Record<string, { ink: Colour; fill: Colour }>;
export type Tone = keyof typeof TONES;

export const TYPE_SCALE = {
  title: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  headline: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export const TOUCH_TARGET = 44;

export const lightTheme = {
  dark: false,
  colours: lightColours,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radius: { sm: 6, md: 8, lg: 12, xl: 16, sheet: 24, pill: 999 },
  shadow: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.1)' },
};
export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  dark: true,
  colours: darkColours,
};
