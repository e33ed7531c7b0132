import { ApiError, type Reading, type ServiceRequest } from '@podyezd/domain';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { getStoredPhotoUri, storePhoto } from '@/shared/platform/photoStorage';
import { submitReading } from '@/shared/services/meterService';
import { createRequest } from '@/shared/services/requestService';
import { uploadPhoto } from '@/shared/services/uploadService';
import {
  addQueueItem,
  markQueueItemRefused,
  removeQueueItem,
  useQueueStore,
  type QueueItem,
  type Submission,
} from '@/store/queueStore';
import { useSessionStore } from '@/store/sessionStore';
import { getBackoffDelay } from './backoff';
import { isRefusal } from './requestErrors';

/** The fraction of the current item's photos that has been uploaded; null when none is uploading. */
export const useUploadProgressStore = create<{ fraction: number | null }>(() => ({
  fraction: null,
}));

type StoredRecord = Reading | ServiceRequest;

async function uploadQueuedPhotos({ photoKeys }: QueueItem): Promise<string[]> {
  const photoUrls: string[] = [];
  try {
    for (const [index, key] of photoKeys.entries()) {
      const reportProgress = (fraction: number): void =>
        useUploadProgressStore.setState({ fraction: (index + fraction) / photoKeys.length });
      const uri = await getStoredPhotoUri(key);
      if (uri) photoUrls.push(await uploadPhoto(uri, reportProgress));
    }
    return photoUrls;
  } finally {
    useUploadProgressStore.setState({ fraction: null });
  }
}

async function sendItem(item: QueueItem): Promise<StoredRecord> {
  const photoUrls = await uploadQueuedPhotos(item);
  return item.kind === 'reading'
    ? submitReading(item.meterId, { ...item.input, photoUrl: photoUrls[0] })
    : createRequest({ ...item.input, photoUrls });
}

/** Sends one user's queued readings and requests in order. */
export class OfflineQueue {
  private readonly userId: string;
  private readonly onSent: (item: QueueItem) => Promise<unknown>;
  private readonly recordByClientKey = new Map<string, StoredRecord>();
  private lastFlush = Promise.resolve();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(userId: string, onSent: (item: QueueItem) => Promise<unknown>) {
    this.userId = userId;
    this.onSent = onSent;
  }

  /**
   * Stores the submission and tries to send it. Resolves to the created record, or to null when it
   * stays queued. A refusal is thrown instead of kept, because the user's form is still open.
   */
  async submit(submission: Submission, photoUris: string[]): Promise<StoredRecord | null> {
    const { clientKey } = submission.input;
    const photoKeys = await Promise.all(photoUris.map(storePhoto));
    await addQueueItem({ ...submission, userId: this.userId, photoKeys, refusal: null });
    await this.flush();

    const item = useQueueStore.getState().items.find(({ input }) => input.clientKey === clientKey);
    if (!item?.refusal) return this.recordByClientKey.get(clientKey) ?? null;
    await removeQueueItem(item);
    throw new ApiError(item.refusal.code, item.refusal.params);
  }

  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.sendPendingItems());
    return this.lastFlush;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private findNextItem(): QueueItem | undefined {
    const canSend = onlineManager.isOnline() && useSessionStore.getState().user?.id === this.userId;
    return useQueueStore
      .getState()
      .items.find((item) => canSend && item.userId === this.userId && !item.refusal);
  }

  private async sendPendingItems(): Promise<void> {
    this.cancelRetry();
    for (let item = this.findNextItem(); item; item = this.findNextItem()) {
      try {
        this.recordByClientKey.set(item.input.clientKey, await sendItem(item));
        this.failureCount = 0;
        // Refreshing first keeps the item from disappearing before its record appears.
        await this.onSent(item);
        await removeQueueItem(item);
      } catch (error) {
        if (!isRefusal(error)) {
          this.retryTimer = setTimeout(() => this.flush(), getBackoffDelay(this.failureCount++));
          return;
        }
        markQueueItemRefused(item, error);
      }
    }
  }
}
