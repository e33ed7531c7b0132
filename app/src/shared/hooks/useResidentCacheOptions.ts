import { AVAILABLE_OFFLINE } from '@/shared/api/queryClient';
import { useAppMode } from './useScope';

/** Staff open many apartments through the same queries; those are refetched instead of stored. */
export function useResidentCacheOptions(): typeof AVAILABLE_OFFLINE | { staleTime: number } {
  return useAppMode() === 'resident' ? AVAILABLE_OFFLINE : { staleTime: 0 };
}
