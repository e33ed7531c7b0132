import { SHEET_RETURN_MESSAGE } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { getAppServices } from '@/shared/api/appServices';

export interface CardSheetProps {
  url: string;
  title: string;
  /** Called when the provider's form has redirected to the return URL. */
  onReturn(): void;
}

export function CardSheet({ url, title, onReturn }: CardSheetProps): ReactNode {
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
      onMessage={({ nativeEvent }) => nativeEvent.data === SHEET_RETURN_MESSAGE && onReturn()}
    />
  );
}
