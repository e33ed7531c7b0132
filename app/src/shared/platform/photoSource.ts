import type { ImageSourcePropType } from 'react-native';
import { getAppServices } from '@/shared/api/appServices';
import { useSessionStore } from '@/store/sessionStore';

export function usePhotoSource(photoUrl: string): ImageSourcePropType | undefined {
  const token = useSessionStore((state) => state.token);
  const uri = `${getAppServices().apiUrl}${photoUrl}`;
  // On Android, Image sends `headers` only when its source is an array.
  return [{ uri, headers: { Authorization: `Bearer ${token}` } }];
}
