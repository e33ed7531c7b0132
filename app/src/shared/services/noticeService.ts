import type { Notice, NoticeAudience, NoticeInput, NoticeReach, Page } from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchApartmentNotices(apartmentId: string, cursor?: string): Promise<Page<Notice>> {
  return fetchJson(`/apartments/${apartmentId}/notices`, { cursor });
}

export function fetchCompanyNotices(cursor?: string): Promise<Page<Notice>> {
  return fetchJson('/company/notices', { cursor });
}

export function fetchNotice(noticeId: string): Promise<Notice> {
  return fetchJson(`/notices/${noticeId}`);
}

export function fetchNoticeReach(audience: NoticeAudience): Promise<NoticeReach> {
  return sendRequest('POST', '/company/notice-reach', audience);
}

export function publishNotice(input: NoticeInput): Promise<Notice> {
  return sendRequest('POST', '/company/notices', input);
}

export function correctNotice(noticeId: string, input: NoticeInput): Promise<Notice> {
  return sendRequest('PUT', `/company/notices/${noticeId}`, input);
}

export function withdrawNotice(noticeId: string): Promise<void> {
  return sendRequest('DELETE', `/company/notices/${noticeId}`);
}
