import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** Staff mode in a wide window. */
  isDesktop: boolean;
  /** The screen is shown beside its list, so it has no back button. */
  isDetailPane: boolean;
}

export const PHONE_LAYOUT: Layout = { isDesktop: false, isDetailPane: false };
export const DESKTOP_LAYOUT: Layout = { isDesktop: true, isDetailPane: false };
export const DETAIL_PANE_LAYOUT: Layout = { isDesktop: true, isDetailPane: true };

export const LayoutContext = createContext(PHONE_LAYOUT);

export function useLayout(): Layout {
  return useContext(LayoutContext);
}

const LARGE_FONT_SCALE = 1.3;

/** With large system text, side-by-side content is stacked instead. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

const MIN_REGULAR_WIDTH = 360;

/** On a small phone or with large text, decorative pictures give their space to the text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
