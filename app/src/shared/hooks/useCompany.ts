import {
  EXPORT_MIME_TYPES,
  getExportFileName,
  MINUTE_MS,
  type Company,
  type ExportQuery,
  type InboxCounts,
} from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AVAILABLE_OFFLINE } from '@/shared/api/queryClient';
import { saveFile } from '@/shared/platform/files';
import {
  downloadExport,
  fetchCompany,
  fetchInboxCounts,
  updateCompany,
} from '@/shared/services/companyService';
import { useCurrentUser } from './useScope';
import { useServerAction } from './useServerAction';

export function useEmployer(): UseQueryResult<Company> {
  const { companyId } = useCurrentUser();
  return useQuery({
    queryKey: ['company', companyId],
    queryFn: fetchCompany,
    ...AVAILABLE_OFFLINE,
  });
}

export function useInboxCounts(): UseQueryResult<InboxCounts> {
  // A payment becomes unconfirmed by time alone, with no event.
  return useQuery({ queryKey: ['inbox'], queryFn: fetchInboxCounts, refetchInterval: MINUTE_MS });
}

export function useSaveExport(): (query: ExportQuery) => Promise<void> {
  return useServerAction(async (query) =>
    saveFile(
      getExportFileName(query),
      EXPORT_MIME_TYPES[query.format],
      await downloadExport(query),
    ),
  );
}

export function useUpdateCompany(): typeof updateCompany {
  return useServerAction(updateCompany, ['company', 'links']);
}
