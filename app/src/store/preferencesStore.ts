import type { Language } from '@podyezd/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getPersistOptions } from './persistence';

export const THEME_OPTIONS = ['system', 'light', 'dark'] as const;

/** Settings of the device, which outlive a session. */
interface Preferences {
  language: Language | 'system';
  theme: (typeof THEME_OPTIONS)[number];
  pushToken: string | null;
}

export const usePreferencesStore = create(
  persist(
    (): Preferences => ({ language: 'system', theme: 'system', pushToken: null }),
    getPersistOptions<Preferences>('preferences', 1),
  ),
);
