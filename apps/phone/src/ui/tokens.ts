import type { TextStyle } from 'react-native';

export const color = {
  background: '#0F0E0D',
  surface: '#1C1A18',
  surfaceRaised: '#2B2825',
  surfaceInverse: '#F7F3EA',
  controlFill: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(15, 14, 13, 0.7)',
  divider: '#302D29',
  /** 3.3:1 on `surfaceRaised`, which is too low for text. */
  outline: '#7D776D',
  waveformInactive: '#7D776D',
  textPrimary: '#F7F3EA',
  textSecondary: '#B8B2A6',
  accent: '#FFDD33',
  accentSurface: '#332D12',
  /** Text and icons on `accent`, `danger` and `surfaceInverse`. */
  onAccent: '#0F0E0D',
  danger: '#FF9285',
} as const;

export type ColorName = keyof typeof color;

/** Backgrounds of avatars without a photo. */
export const avatarColors = ['#5FD0BA', '#FF8A66', '#9CCFF0', '#FF9FBE', '#F2B150', '#B9A8F5'] as const;

/** `color.background` at `opacity`, for gradients. */
export function getTranslucentBackground(opacity: number): string {
  return `rgba(15, 14, 13, ${opacity})`;
}

export const fontFamily = {
  displayExtraBold: 'BricolageGrotesque_800ExtraBold',
  displayBold: 'BricolageGrotesque_700Bold',
  textMedium: 'Figtree_500Medium',
  textBold: 'Figtree_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.displayExtraBold, fontSize: 34, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: fontFamily.displayExtraBold, fontSize: 26, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamily.displayBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.textMedium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.textBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.textBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamily.textMedium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamily.textBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** As in the system's own text styles, large type and the labels of controls grow less than body text. */
export const maxFontScale: Record<TextVariant, number> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
  body: 2,
  bodyStrong: 2,
  label: 1.6,
  caption: 1.7,
  micro: 1.4,
};

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, section: 24 } as const;

export const radius = { thumbnail: 8, field: 12, card: 16, sheet: 24, full: 999 } as const;

export const size = {
  touchTarget: 44,
  buttonLarge: 52,
  thumbnail: 56,
  row: 68,
  tabBar: 52,
  icon: 22,
  iconSmall: 18,
  iconInline: 14,
} as const;

export const durationMs = { press: 90, shift: 180, sheet: 260, crossfade: 300 } as const;

export const opacity = { pressed: 0.8, disabled: 0.45 } as const;
