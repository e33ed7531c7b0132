import type { ChatMessage, ChatSide, ChatThread, ThreadPreview } from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { sendChatMessage } from '@/shared/api/socket';
import {
  fetchCompanyThreads,
  fetchMessages,
  fetchThread,
  markThreadRead,
} from '@/shared/services/chatService';
import { uploadPhoto } from '@/shared/services/uploadService';
import { createClientKey } from '@/shared/utils/clientKey';
import { fetchAllPages, usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useResidentCacheOptions } from './useResidentCacheOptions';
import { useServerAction } from './useServerAction';

export function useThread(apartmentId: string): UseQueryResult<ChatThread> {
  return useQuery({
    queryKey: ['chat', 'thread', apartmentId],
    queryFn: () => fetchThread(apartmentId),
    ...useResidentCacheOptions(),
  });
}

export function useCompanyThreads(): PagedQuery<ThreadPreview> {
  return usePagedQuery(['chat', 'threads'], fetchCompanyThreads);
}

/**
 * `history` pages backwards from the first load and is never refetched. A second query appends what
 * came after it; socket events and reconnects invalidate that one. `messages` is newest first.
 */
export function useMessages(threadId: string): {
  history: PagedQuery<ChatMessage>;
  messages: ChatMessage[];
} {
  const history = usePagedQuery(
    ['chat', 'history', threadId],
    (cursor) => fetchMessages(threadId, { cursor }),
    { staleTime: 'static' },
  );
  const historyEnd = history.data?.[0]?.sequence ?? 0;

  const { data: newerMessages } = useQuery({
    queryKey: ['chat', 'newer', threadId, historyEnd],
    enabled: history.data !== undefined,
    async queryFn({ client, queryKey }) {
      const known = client.getQueryData<ChatMessage[]>(queryKey) ?? [];
      const after = known[0]?.sequence ?? historyEnd;
      const missed = await fetchAllPages((cursor) => fetchMessages(threadId, { after, cursor }));
      return missed.length > 0 ? [...missed.reverse(), ...known] : known;
    },
    // Sharing compares by index, so prepending would copy every message and redraw every bubble.
    structuralSharing: false,
  });

  const messages = useMemo(
    () => [...(newerMessages ?? []), ...(history.data ?? [])],
    [newerMessages, history.data],
  );
  return { history, messages };
}

/** Resending the same content reuses its client key, so a lost acknowledgement cannot duplicate it. */
export function useSendMessage(
  threadId: string,
  side: ChatSide,
): (text: string, photoUri?: string) => Promise<void> {
  const unconfirmedRef = useRef<{ content: string; clientKey: string } | null>(null);
  return useServerAction(async (text, photoUri) => {
    const content = JSON.stringify([text, photoUri]);
    const clientKey =
      unconfirmedRef.current?.content === content
        ? unconfirmedRef.current.clientKey
        : createClientKey();
    unconfirmedRef.current = { content, clientKey };
    const photoUrl = photoUri ? await uploadPhoto(photoUri) : undefined;
    await sendChatMessage({ type: 'message', threadId, side, text, photoUrl, clientKey });
    unconfirmedRef.current = null;
  });
}

export function useMarkThreadRead(): typeof markThreadRead {
  return useServerAction(markThreadRead);
}
