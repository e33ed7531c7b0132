import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useUploadProgressStore } from '@/shared/api/offlineQueue';
import { Caption, Icon, ProgressBar, Touchable } from '@/shared/components/ui';
import { usePickPhotos } from '@/shared/hooks/usePhotos';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface PhotoPickerProps {
  /** Local URIs. */
  uris: string[];
  maxCount: number;
  onChange(uris: string[]): void;
}

export function PhotoPicker({ uris, maxCount, onChange }: PhotoPickerProps): ReactNode {
  const t = useTranslation();
  const pickPhotos = usePickPhotos();
  return (
    <View className="flex-row flex-wrap gap-2">
      {uris.map((uri) => (
        <Touchable
          key={uri}
          aria-label={t('photos.remove')}
          onPress={() => onChange(uris.filter((other) => other !== uri))}
          className="h-[72px] w-[72px] items-end overflow-hidden rounded-field p-1"
        >
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          <View className="rounded-full bg-scrim p-0.5">
            <Icon name="close" size={16} color="white" />
          </View>
        </Touchable>
      ))}
      {uris.length < maxCount && (
        <Touchable
          aria-label={t('photos.add')}
          onPress={async () => onChange([...uris, ...(await pickPhotos(maxCount - uris.length))])}
          className="h-[72px] w-[72px] items-center justify-center rounded-field border border-dashed border-outline bg-surface"
        >
          <Icon name="camera-outline" size={26} color="link" />
        </Touchable>
      )}
    </View>
  );
}

export function UploadProgress(): ReactNode {
  const t = useTranslation();
  const fraction = useUploadProgressStore((state) => state.fraction);
  if (fraction === null) return null;
  return (
    <View className="gap-1.5">
      <Caption>{t('photos.uploading')}</Caption>
      <ProgressBar fraction={fraction} label={t('photos.uploading')} />
    </View>
  );
}
