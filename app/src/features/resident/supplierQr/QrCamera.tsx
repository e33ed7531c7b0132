import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, EmptyState, IconButton, Text } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { prepareQrDecoder } from '@/shared/platform/qrDecoder';

prepareQrDecoder();

export function QrCamera({ onScan }: { onScan(payload: string): void }): ReactNode {
  const t = useTranslation();
  const isFocused = useIsFocused();
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function enableCamera(): Promise<void> {
    setHasCameraFailed(false);
    const { granted, canAskAgain } = await requestPermission();
    if (!granted && !canAskAgain) await Linking.openSettings();
  }

  if (permission?.status === 'denied' || hasCameraFailed) {
    return (
      <EmptyState
        icon="camera"
        tone="amber"
        title={t('photos.cameraDenied')}
        message={t('qr.cameraDeniedHint')}
      >
        <Button variant="text" label={t('qr.allowCamera')} onPress={enableCamera} />
      </EmptyState>
    );
  }
  return (
    <View className="h-[340px] items-center justify-center overflow-hidden rounded-card bg-dialDark">
      {permission?.granted && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onMountError={() => setHasCameraFailed(true)}
          // Android's `data` is a display value that can drop characters; `raw` keeps them.
          onBarcodeScanned={({ raw, data }) => onScan(raw || data)}
        />
      )}
      <View className="h-56 w-56 rounded-header border-4 border-white" />
      <View className="absolute bottom-3 mx-3 rounded-card bg-scrim px-3 py-1.5">
        <Text variant="smallStrong" color="white">
          {t('qr.aim')}
        </Text>
      </View>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        color="white"
        label={t(isTorchOn ? 'qr.torchOff' : 'qr.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className="absolute right-3 top-3 bg-scrim"
      />
    </View>
  );
}
