import { SHEET_RETURN_MESSAGE } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { getAppServices } from '@/shared/api/appServices';
import { ErrorState } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';

export interface CardSheetProps {
  url: string;
  title: string;
  /** Called when the provider's form has redirected to the return URL. */
  onReturn(): void;
}

export function CardSheet({ url, title, onReturn }: CardSheetProps): ReactNode {
  const t = useTranslation();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  if (hasLoadFailed)
    return (
      <View className="p-4">
        <ErrorState message={t('errors.network')} onRetry={() => setHasLoadFailed(false)} />
      </View>
    );

  // 3-D Secure navigates to the card issuer's origin. Other schemes open outside, in banking apps.
  const allowedOrigins = ['https://*', 'about:*'];
  if (getAppServices().apiUrl.startsWith('http:')) allowedOrigins.push('http://*');
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      originWhitelist={allowedOrigins}
      incognito
      startInLoadingState
      onError={() => setHasLoadFailed(true)}
      onMessage={({ nativeEvent }) => nativeEvent.data === SHEET_RETURN_MESSAGE && onReturn()}
    />
  );
}
