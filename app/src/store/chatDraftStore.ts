import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getPersistOptions } from './persistence';

interface DraftState {
  textByApartmentId: Record<string, string | undefined>;
}

export const useChatDraftStore = create(
  persist(
    (): DraftState => ({ textByApartmentId: {} }),
    getPersistOptions<DraftState>('chatDrafts', 1),
  ),
);

export function setChatDraft(apartmentId: string, text: string): void {
  useChatDraftStore.setState((state) => ({
    textByApartmentId: { ...state.textByApartmentId, [apartmentId]: text || undefined },
  }));
}

export function appendChatDraft(apartmentId: string, text: string): void {
  const draft = useChatDraftStore.getState().textByApartmentId[apartmentId];
  setChatDraft(apartmentId, draft && draft !== text ? `${draft}\n${text}` : text);
}
