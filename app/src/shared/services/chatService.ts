import type {
  ChatMessage,
  ChatThread,
  MessageQuery,
  Page,
  ReadMark,
  ThreadPreview,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchThread(apartmentId: string): Promise<ChatThread> {
  return fetchJson(`/apartments/${apartmentId}/thread`);
}

export function fetchCompanyThreads(cursor?: string): Promise<Page<ThreadPreview>> {
  return fetchJson('/company/threads', { cursor });
}

export function fetchMessages(threadId: string, query: MessageQuery): Promise<Page<ChatMessage>> {
  return fetchJson(`/threads/${threadId}/messages`, query);
}

export function markThreadRead(threadId: string, mark: ReadMark): Promise<void> {
  return sendRequest('POST', `/threads/${threadId}/read`, mark);
}
