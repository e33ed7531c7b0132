import type { ErrorBody, ReadingInput, RequestInput } from '@podyezd/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deleteStoredPhoto } from '@/shared/platform/photoStorage';
import { getPersistOptions } from './persistence';

export type Submission =
  | { kind: 'reading'; apartmentId: string; meterId: string; input: ReadingInput }
  | { kind: 'request'; apartmentId: string; input: Omit<RequestInput, 'photoUrls'> };

export type QueueItem = Submission & {
  userId: string;
  photoKeys: string[];
  /** Set when the server refused the item; it is then shown until the user dismisses it. */
  refusal: ErrorBody | null;
};

export type QueueItemOf<Kind extends Submission['kind']> = Extract<QueueItem, { kind: Kind }>;

interface QueueState {
  items: QueueItem[];
}

export const useQueueStore = create(
  persist((): QueueState => ({ items: [] }), getPersistOptions<QueueState>('queue', 1)),
);

function isSameItem(left: QueueItem, right: QueueItem): boolean {
  return left.input.clientKey === right.input.clientKey;
}

/** Resolves once the item is written to storage. */
export async function addQueueItem(item: QueueItem): Promise<void> {
  await useQueueStore.setState(({ items }) => ({ items: [...items, item] }));
}

export function markQueueItemRefused(target: QueueItem, { code, params }: ErrorBody): void {
  useQueueStore.setState(({ items }) => ({
    items: items.map((item) =>
      isSameItem(item, target) ? { ...item, refusal: { code, params } } : item,
    ),
  }));
}

export async function removeQueueItem(target: QueueItem): Promise<void> {
  await useQueueStore.setState(({ items }) => ({
    items: items.filter((item) => !isSameItem(item, target)),
  }));
  await Promise.allSettled(target.photoKeys.map(deleteStoredPhoto));
}
