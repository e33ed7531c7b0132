import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreferencesStore } from '@/store/preferencesStore';
import { useLayout } from './layout';
import { PALETTES, type Palette } from './tokens';

/** Desktop headers are drawn on the page background instead of the gradient. */
function toDesktopPalette(palette: Palette): Palette {
  return {
    ...palette,
    onHeader: palette.textPrimary,
    headerControl: palette.surface,
    headerOutline: palette.divider,
    headerSelected: palette.primary,
    onHeaderSelected: palette.onPrimary,
    highlight: palette.primary,
  };
}

const DESKTOP_PALETTES = {
  light: toDesktopPalette(PALETTES.light),
  dark: toDesktopPalette(PALETTES.dark),
};

const SchemeContext = createContext<'light' | 'dark'>('light');

export function usePalette(): Palette {
  const scheme = useContext(SchemeContext);
  return (useLayout().isDesktop ? DESKTOP_PALETTES : PALETTES)[scheme];
}

/** Exposes the palette to class names. A modal needs its own: on web it renders outside the root. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
      ),
    [palette],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ColorSchemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <SchemeContext value={theme === 'system' ? systemScheme : theme}>
      <ThemeScope>{children}</ThemeScope>
    </SchemeContext>
  );
}
