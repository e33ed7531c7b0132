import type {
  FileImport,
  ImportConfirmation,
  ImportKind,
  ImportOptions,
  ImportProblem,
  ImportQuery,
  Page,
  TextEncoding,
} from '@podyezd/domain';
import { downloadFile, fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchImports(query: ImportQuery): Promise<Page<FileImport>> {
  return fetchJson('/company/imports', query);
}

export function fetchImport(importId: string): Promise<FileImport> {
  return fetchJson(`/company/imports/${importId}`);
}

export function fetchImportProblems(
  importId: string,
  cursor?: string,
): Promise<Page<ImportProblem>> {
  return fetchJson(`/company/imports/${importId}/problems`, { cursor });
}

export function recheckImport(importId: string, encoding: TextEncoding): Promise<void> {
  return sendRequest('POST', `/company/imports/${importId}/check`, { encoding });
}

export function publishImport(
  importId: string,
  confirmations: ImportConfirmation[],
): Promise<void> {
  return sendRequest('POST', `/company/imports/${importId}/publish`, { confirmations });
}

export function withdrawImport(importId: string): Promise<void> {
  return sendRequest('POST', `/company/imports/${importId}/withdraw`);
}

export function downloadTemplate(kind: ImportKind): Promise<ArrayBuffer> {
  return downloadFile(`/company/import-templates/${kind}`);
}

export function uploadImport(
  file: Blob,
  options: ImportOptions,
  onProgress: (fraction: number) => void,
): Promise<FileImport> {
  return sendRequest('POST', '/company/imports', file, {
    params: options,
    timeout: 0,
    headers: { 'Content-Type': 'application/octet-stream' },
    // axios would serialize React Native's `{uri}` file object as JSON.
    transformRequest: [],
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
