import { clsx } from 'clsx';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Overlay, Text, Touchable } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { usePhotoSource } from '@/shared/platform/photoSource';

function RemoteImage({
  url,
  ...props
}: { url: string } & Pick<ComponentProps<typeof Image>, 'resizeMode'>): ReactNode {
  return <Image {...props} source={usePhotoSource(url)} style={StyleSheet.absoluteFill} />;
}

const MAX_ZOOM = 5;

function PhotoViewer({
  urls,
  initialIndex,
  onClose,
}: {
  urls: string[];
  initialIndex: number;
  onClose(): void;
}): ReactNode {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const viewStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: view.get().x },
      { translateY: view.get().y },
      { scale: view.get().scale },
    ],
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    view.set({
      ...view.get(),
      scale: Math.min(MAX_ZOOM, Math.max(1, view.get().scale * scaleChange)),
    });
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = view.get();
    view.set(scale > 1 ? { scale, x: x + changeX, y: y + changeY } : { scale, x: 0, y: 0 });
  });

  function showAdjacentPhoto(step: number): void {
    view.set({ scale: 1, x: 0, y: 0 });
    setIndex((index + step + urls.length) % urls.length);
  }

  const position = t('photos.position', { index: index + 1, total: urls.length });
  return (
    <Overlay label={position} onClose={onClose}>
      <GestureHandlerRootView>
        <View className="flex-1 overflow-hidden bg-dialDark">
          <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
            <Animated.View style={viewStyle}>
              <RemoteImage url={urls[index] ?? ''} resizeMode="contain" />
            </Animated.View>
          </GestureDetector>
          <View
            className="absolute w-full flex-row items-center gap-2 px-4"
            style={{ top: insets.top + 12 }}
          >
            <Text variant="bodyStrong" color="white" className="grow">
              {position}
            </Text>
            {urls.length > 1 && (
              <>
                <IconButton
                  icon="chevron-back"
                  color="white"
                  className="bg-scrim"
                  label={t('photos.previous')}
                  onPress={() => showAdjacentPhoto(-1)}
                />
                <IconButton
                  icon="chevron-forward"
                  color="white"
                  className="bg-scrim"
                  label={t('photos.next')}
                  onPress={() => showAdjacentPhoto(1)}
                />
              </>
            )}
            <IconButton
              icon="close"
              color="white"
              className="bg-scrim"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

/** Thumbnails of uploaded photos; each opens the full-screen viewer. */
export function PhotoGallery({
  urls,
  thumbnailClassName = 'h-16 w-16',
}: {
  urls: string[];
  thumbnailClassName?: string;
}): ReactNode {
  const t = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('photos.position', { index: index + 1, total: urls.length })}
          onPress={() => setOpenIndex(index)}
          className={clsx('overflow-hidden rounded-field bg-divider', thumbnailClassName)}
        >
          <RemoteImage url={url} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
