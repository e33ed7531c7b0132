import {
  SECOND_MS,
  type BuildingProgress,
  type CompanyReading,
  type Meter,
  type Reading,
  type UnreportedMeter,
} from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { READING_TOPICS } from '@/shared/api/queryClient';
import {
  acceptReading,
  enterStaffReading,
  fetchCompanyReading,
  fetchCompanyReadings,
  fetchMeters,
  fetchReadingProgress,
  fetchReadings,
  fetchUnreportedMeters,
  rejectReading,
  withdrawReading,
} from '@/shared/services/meterService';
import { fetchAllPages, usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useResidentCacheOptions } from './useResidentCacheOptions';
import { useServerAction } from './useServerAction';

export function useMeters(apartmentId: string): UseQueryResult<Meter[]> {
  return useQuery({
    queryKey: ['meters', apartmentId],
    queryFn: () => fetchAllPages((cursor) => fetchMeters(apartmentId, cursor)),
    ...useResidentCacheOptions(),
  });
}

export function useReadings(meterId: string): PagedQuery<Reading> {
  return usePagedQuery(
    ['meters', 'readings', meterId],
    (cursor) => fetchReadings(meterId, cursor),
    useResidentCacheOptions(),
  );
}

/** Routine readings publish no socket event, so staff lists poll. */
const STAFF_POLLING = { refetchInterval: 30 * SECOND_MS };

export function useCompanyReadings(): PagedQuery<CompanyReading> {
  return usePagedQuery(['meters', 'company'], fetchCompanyReadings, STAFF_POLLING);
}

export function useCompanyReading(readingId: string): UseQueryResult<CompanyReading> {
  return useQuery({
    queryKey: ['meters', 'company', readingId],
    queryFn: () => fetchCompanyReading(readingId),
  });
}

export function useReadingProgress(query: string): PagedQuery<BuildingProgress> {
  return usePagedQuery(
    ['meters', 'progress', query],
    (cursor) => fetchReadingProgress({ query, cursor }),
    STAFF_POLLING,
  );
}

export function useUnreportedMeters(buildingId: string): PagedQuery<UnreportedMeter> {
  return usePagedQuery(
    ['meters', 'unreported', buildingId],
    (cursor) => fetchUnreportedMeters(buildingId, cursor),
    STAFF_POLLING,
  );
}

export function useWithdrawReading(): typeof withdrawReading {
  return useServerAction(withdrawReading, READING_TOPICS);
}

export function useEnterStaffReading(): typeof enterStaffReading {
  return useServerAction(enterStaffReading, READING_TOPICS);
}

export function useAcceptReading(): typeof acceptReading {
  return useServerAction(acceptReading, READING_TOPICS);
}

export function useRejectReading(): typeof rejectReading {
  return useServerAction(rejectReading, READING_TOPICS);
}
