import palettes from './palettes.json';

export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

export const PALETTES = {
  light: palettes.light,
  dark: { ...palettes.light, ...palettes.darkOverrides },
};

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  green: { foreground: 'success', background: 'greenTint' },
  blue: { foreground: 'info', background: 'blueTint' },
  amber: { foreground: 'warning', background: 'amberTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  cyan: { foreground: 'cyan', background: 'cyanTint' },
  rose: { foreground: 'rose', background: 'roseTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 8px 22px rgba(15, 23, 42, 0.09)' },
  footer: { boxShadow: '0 -4px 16px rgba(15, 23, 42, 0.07)' },
};

export const DURATIONS_MS = { digit: 150, fade: 200, tab: 250, chart: 400, ring: 600 };

export const DESKTOP_MIN_WIDTH = 1024;
