export const colours = {
  page: '#ffffff',
  card: '#f5f5f5',
  border: '#e0e0e0',
  fieldBorder: '#8f8f8f',
  fill: '#ebebeb',
  text: '#1a1a1a',
  secondary: '#666666',
  hint: '#6b6b6b',
  onFill: '#ffffff',
  /** For icons, rings and the logo. White on it is only 3.5:1, so it carries no small text. */
  brand: '#fa4616',
  brandStrong: '#c43512',
  brandTint: '#ffd9cf',
  success: '#2e7d32',
  error: '#c62828',
  info: '#0277bd',
  noticeCard: '#fff4e5',
  night: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  veil: 'rgba(255, 255, 255, 0.4)',
  clear: 'transparent',
} as const;

export type Colour = keyof typeof colours;

/** Ground and text for small labels, each at 4.5:1 or more. */
export const tints = {
  neutral: { ground: '#e4e4e4', text: '#4d4d4d' },
  brand: { ground: '#ffe3db', text: '#a82c0e' },
  alert: { ground: colours.brandStrong, text: colours.onFill },
  notice: { ground: '#ffe0b2', text: '#7a4300' },
  info: { ground: '#dff1fc', text: '#01579b' },
  success: { ground: '#dff2e0', text: '#1b5e20' },
  error: { ground: '#fde3e3', text: '#b71c1c' },
} as const;

export type Tint = keyof typeof tints;

/** For the street map. */
export const mapColours = {
  green: '#cfe8cf',
  water: '#b3dcf5',
  roadEdge: '#cfcfcf',
  highwayEdge: '#e8bd7d',
} as const;

export const avatarColours = [
  '#5468a8',
  '#33796b',
  '#8a4a3a',
  '#5e5694',
  '#9c4a72',
  '#4d6f2f',
] as const;

export const space = { none: 0, xs: 5, sm: 10, md: 15, lg: 20, xl: 30, xxl: 40 } as const;

export type Space = keyof typeof space;

export const radius = { card: 12, field: 10, round: 999 } as const;

export const sizes = {
  target: 44,
  header: 50,
  thumbnail: 80,
  narrowScreen: 360,
  column: 640,
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)' },
} as const;
