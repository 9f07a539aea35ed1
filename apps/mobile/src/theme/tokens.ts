export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 16, xl: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 640;

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export const typeScale = {
  display: { fontFamily: FONTS.semibold, fontSize: 46, lineHeight: 54, letterSpacing: -1.2 },
  figure: { fontFamily: FONTS.semibold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const;

const light = {
  background: '#F3F5F2',
  surface: '#FFFFFF',
  sunken: '#E6EBE7',
  hairline: '#D9E0DB',
  outline: '#7D8A84',
  text: '#131C18',
  muted: '#56635D',
  accent: '#0C6650',
  accentSoft: '#DDEFE7',
  onAccent: '#FFFFFF',
  hero: '#0D3F34',
  heroLine: '#2E5E52',
  onHero: '#FFFFFF',
  onHeroMuted: '#B2D6C9',
  warning: '#7D4E00',
  warningSoft: '#FCEFCF',
  danger: '#B02A30',
  dangerSoft: '#FBE6E4',
  marker: '#F2A900',
  selection: '#00A878',
  scrim: '#06100C99',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0C110F',
  surface: '#161D1A',
  sunken: '#222C28',
  hairline: '#2A3530',
  outline: '#6C7A74',
  text: '#EDF2EF',
  muted: '#9DABA4',
  accent: '#5FD3AE',
  accentSoft: '#15322A',
  onAccent: '#06201A',
  hero: '#14372E',
  heroLine: '#2C564A',
  onHero: '#F4FBF8',
  onHeroMuted: '#A5CDBF',
  warning: '#F3C364',
  warningSoft: '#352A10',
  danger: '#FF9A94',
  dangerSoft: '#3A1C1C',
  marker: '#F2A900',
  selection: '#00A878',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };
