import type { ImageURISource } from 'react-native';
import { getAppServices } from '@/shared/api/appServices';
import { useSessionStore } from '@/store/sessionStore';

export function usePhotoSource(photoUrl: string): ImageURISource | undefined {
  const token = useSessionStore((state) => state.token);
  return {
    uri: `${getAppServices().apiUrl}${photoUrl}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}
