import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Increment `version` and add a `migrate` option when the stored shape of a store changes. */
export function getPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name: `podyezd.${name}`,
    version,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
