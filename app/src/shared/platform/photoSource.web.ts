import { useQuery } from '@tanstack/react-query';
import type { ImageSourcePropType } from 'react-native';
import { downloadFile } from '@/shared/api/httpClient';

/** An image element cannot send the bearer header, so the bytes are fetched first. */
export function usePhotoSource(photoUrl: string): ImageSourcePropType | undefined {
  return useQuery({
    queryKey: ['photos', photoUrl],
    queryFn: async () => ({
      uri: URL.createObjectURL(new Blob([await downloadFile(photoUrl)], { type: 'image/jpeg' })),
    }),
    staleTime: 'static',
    gcTime: Infinity,
  }).data;
}
