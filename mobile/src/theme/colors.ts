const heroCardColors = {
  onHero: '#FFFFFF',
  onHeroMuted: '#B9C8DF',
  onHeroDanger: '#FFB3AC',
  onHeroFaint: '#FFFFFF14',
  heroBills: '#5B9DFF',
  heroReserve: '#B49BFF',
  heroGoals: '#F7A8CF',
  heroLeftover: '#5BE3B5',
};

export const lightColors = {
  ...heroCardColors,
  background: '#F4F7FB',
  card: '#FFFFFF',
  border: '#DDE4EF',
  surfaceInset: '#E7EDF6',
  raised: '#FFFFFF',
  outline: '#7C8AA3',
  scrim: '#0A122080',
  text: '#0E1B2E',
  muted: '#566580',
  action: '#0B5FD6',
  actionTint: '#E4EEFD',
  onSolid: '#FFFFFF',
  good: '#0A7238',
  goodTint: '#E2F4E9',
  caution: '#8A5500',
  cautionTint: '#FDEFCB',
  danger: '#BE2323',
  dangerTint: '#FCE8E6',
  tax: '#6440D0',
  taxTint: '#EFEAFD',
  hero: '#0B2747',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...heroCardColors,
  background: '#0A1220',
  card: '#131E31',
  border: '#24324B',
  surfaceInset: '#1C2940',
  raised: '#33456A',
  outline: '#66779A',
  scrim: '#000000A6',
  text: '#EDF2FA',
  muted: '#9AA9C2',
  action: '#74ADFF',
  actionTint: '#14294A',
  onSolid: '#0A1220',
  good: '#62D696',
  goodTint: '#12301F',
  caution: '#F5C25B',
  cautionTint: '#382B0E',
  danger: '#FF8F87',
  dangerTint: '#3B1818',
  tax: '#BBA6FF',
  taxTint: '#251D47',
  hero: '#12335C',
};

/** A foreground color and the background that it is legible on. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'surfaceInset' },
  action: { foreground: 'action', background: 'actionTint' },
  good: { foreground: 'good', background: 'goodTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  tax: { foreground: 'tax', background: 'taxTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
