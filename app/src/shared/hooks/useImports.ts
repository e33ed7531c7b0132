import {
  ApiError,
  BYTES_PER_MEGABYTE,
  EXPORT_MIME_TYPES,
  getImportSizeLimit,
  RUNNING_IMPORT_STATUSES,
  type FileImport,
  type ImportKind,
  type ImportOptions,
  type ImportProblem,
} from '@podyezd/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useEffect } from 'react';
import { BALANCE_TOPICS, invalidateTopics } from '@/shared/api/queryClient';
import { saveFile, toUploadBody } from '@/shared/platform/files';
import {
  downloadTemplate,
  fetchImport,
  fetchImportProblems,
  fetchImports,
  publishImport,
  recheckImport,
  uploadImport,
  withdrawImport,
} from '@/shared/services/importService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServerAction } from './useServerAction';

const POLL_INTERVAL_MS = 700;

export function isImportRunning(fileImport: FileImport | undefined): boolean {
  return fileImport !== undefined && RUNNING_IMPORT_STATUSES.includes(fileImport.status);
}

export function useImports(kind: ImportKind): PagedQuery<FileImport> {
  return usePagedQuery(['imports', 'list', kind], (cursor) => fetchImports({ kind, cursor }), {
    staleTime: 0,
  });
}

export function useImport(importId: string): UseQueryResult<FileImport> {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['imports', importId],
    queryFn: () => fetchImport(importId),
    refetchInterval: ({ state }) => isImportRunning(state.data) && POLL_INTERVAL_MS,
  });
  const status = query.data?.status;
  useEffect(() => {
    if (status) void invalidateTopics(queryClient, ['imports', 'meters', ...BALANCE_TOPICS]);
  }, [status, queryClient]);
  return query;
}

/** The key includes the preview, so that a repeated check loads its own problems. */
export function useImportProblems({
  id,
  preview,
  encoding,
}: FileImport): PagedQuery<ImportProblem> {
  return usePagedQuery(['imports', id, 'problems', encoding, preview], (cursor) =>
    fetchImportProblems(id, cursor),
  );
}

type ImportUploader = (
  options: Omit<ImportOptions, 'fileName'>,
  onProgress: (fraction: number) => void,
) => Promise<FileImport | null>;

/** Opens the file picker. Resolves to null when the user cancels it. */
export function usePickAndUploadImport(): ImportUploader {
  const pickAndUpload: ImportUploader = async (options, onProgress) => {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    const maxBytes = getImportSizeLimit(asset.name);
    if ((asset.size ?? 0) > maxBytes)
      throw new ApiError('payload_too_large', { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE });

    const body = await toUploadBody({
      uri: asset.uri,
      name: asset.name,
      type: 'application/octet-stream',
    });
    return uploadImport(body, { ...options, fileName: asset.name }, onProgress);
  };
  return useServerAction(pickAndUpload, ['imports']);
}

export function useSaveTemplate(): (kind: ImportKind) => Promise<void> {
  return useServerAction(async (kind) =>
    saveFile(`${kind}-template.xlsx`, EXPORT_MIME_TYPES.xlsx, await downloadTemplate(kind)),
  );
}

export function useRecheckImport(): typeof recheckImport {
  return useServerAction(recheckImport, ['imports']);
}

export function usePublishImport(): typeof publishImport {
  return useServerAction(publishImport, ['imports']);
}

export function useWithdrawImport(): typeof withdrawImport {
  return useServerAction(withdrawImport, ['imports']);
}
