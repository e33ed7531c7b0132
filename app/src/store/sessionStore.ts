import type { Session, User } from '@podyezd/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deleteToken, loadToken, saveToken } from '@/shared/platform/tokenStorage';
import { getPersistOptions } from './persistence';

interface SessionState {
  /** Persisted separately, in secure storage. */
  token: string | null;
  user: User | null;
  selectedApartmentId: string | null;
  /** A team member is viewing their own home. */
  prefersResidentMode: boolean;
}

const SIGNED_OUT: SessionState = {
  token: null,
  user: null,
  selectedApartmentId: null,
  prefersResidentMode: false,
};

export const useSessionStore = create(
  persist(() => SIGNED_OUT, {
    ...getPersistOptions<SessionState>('session', 1),
    partialize: (state) => ({ ...state, token: null }),
  }),
);

export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const token = await loadToken();
  // The iOS keychain survives a reinstall, so a token can exist without a user.
  useSessionStore.setState(token && useSessionStore.getState().user ? { token } : SIGNED_OUT);
}

export async function startSession({ token, user }: Session): Promise<void> {
  await saveToken(token);
  useSessionStore.setState({ ...SIGNED_OUT, token, user });
}

export async function clearSession(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  await deleteToken();
}

/** Ignores a response that arrives after another user has signed in. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

export function selectApartment(selectedApartmentId: string): void {
  useSessionStore.setState({ selectedApartmentId });
}
