import { Linking } from 'react-native';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { downscalePhoto, pickImages, type PhotoOrigin } from '@/shared/platform/photoPicker';
import { uploadPhoto } from '@/shared/services/uploadService';
import { confirmAction, showDialog } from '@/store/overlayStore';
import { useServerAction } from './useServerAction';

/** Asks for the camera or the library. Resolves to the local URIs of the downscaled photos. */
export function usePickPhotos(): (maxCount: number) => Promise<string[]> {
  const t = useTranslation();
  return async (maxCount) => {
    const origin = await showDialog<PhotoOrigin>({
      title: t('photos.add'),
      actions: [
        { label: t('photos.camera'), value: 'camera' },
        { label: t('photos.library'), value: 'library' },
      ],
    });
    const assets = origin ? await pickImages(origin, maxCount) : [];
    if (assets) return Promise.all(assets.map(downscalePhoto));

    if (
      await confirmAction({
        title: t('photos.cameraDenied'),
        label: t('common.openSettings'),
        variant: 'primary',
      })
    )
      await Linking.openSettings();
    return [];
  };
}

export function useUploadPhoto(): typeof uploadPhoto {
  return useServerAction(uploadPhoto);
}
