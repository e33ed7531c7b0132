import { parseSupplierQr, type SupplierQrRejection } from '@podyezd/domain';
import { scanFromURLAsync } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { Button, Callout, Card, ItemRow, Screen, TextField } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { pickImages } from '@/shared/platform/photoPicker';
import { QrCamera } from './QrCamera';

export function ScanQrScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const [typedPayload, setTypedPayload] = useState('');
  const [rejection, setRejection] = useState<SupplierQrRejection | 'no_code' | null>(null);

  function openPayload(payload: string): void {
    const result = parseSupplierQr(payload);
    setRejection(result.ok ? null : result.reason);
    if (result.ok) navigation.navigate('SupplierCode', { payload });
  }

  async function scanImage(): Promise<void> {
    const image = (await pickImages('library', 1))?.[0];
    if (!image) return;
    // A bill often carries several codes, such as a link beside the payment code.
    const payloads = (await scanFromURLAsync(image.uri, ['qr'])).map(
      ({ raw, data }) => raw || data,
    );
    const payload = payloads.find((candidate) => parseSupplierQr(candidate).ok) ?? payloads[0];
    if (payload) openPayload(payload);
    else setRejection('no_code');
  }

  return (
    <Screen
      title={t('qr.title')}
      footer={
        rejection && (
          <Callout
            tone="danger"
            title={rejection === 'no_code' ? undefined : t('errors.supplier_code_invalid')}
            message={t(`qr.${rejection}`)}
          />
        )
      }
    >
      <QrCamera onScan={openPayload} />
      <Card>
        <ItemRow
          appearance={{ icon: 'image', tone: 'violet' }}
          title={t('qr.fromImage')}
          subtitle={t('qr.fromImageHint')}
          onPress={scanImage}
        />
      </Card>
      <Card>
        <TextField
          label={t('qr.text')}
          placeholder="ST00012|Name=…"
          value={typedPayload}
          onChangeText={setTypedPayload}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          label={t('common.continue')}
          isDisabled={typedPayload.trim() === ''}
          onPress={() => openPayload(typedPayload)}
        />
      </Card>
    </Screen>
  );
}
