import { useChatDraftStore } from './chatDraftStore';
import { useClockStore } from './clockStore';
import { usePaymentAttemptStore } from './paymentAttemptStore';
import { usePreferencesStore } from './preferencesStore';
import { useQueueStore } from './queueStore';
import { restoreSession } from './sessionStore';

export async function restoreStores(): Promise<void> {
  const stores = [
    useChatDraftStore,
    useClockStore,
    usePaymentAttemptStore,
    usePreferencesStore,
    useQueueStore,
  ];
  await Promise.allSettled([restoreSession(), ...stores.map((store) => store.persist.rehydrate())]);
}
