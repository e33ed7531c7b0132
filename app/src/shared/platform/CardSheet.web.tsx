import { SHEET_RETURN_MESSAGE } from '@podyezd/domain';
import { useEffect, type ReactNode } from 'react';
import type { CardSheetProps } from './CardSheet';

export function CardSheet({ url, title, onReturn }: CardSheetProps): ReactNode {
  useEffect(() => {
    const handleMessage = ({ data, origin }: MessageEvent): void => {
      if (data === SHEET_RETURN_MESSAGE && origin === new URL(url).origin) onReturn();
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, onReturn]);

  return (
    <iframe src={url} title={title} allow="payment" style={{ flex: 1, width: '100%', border: 0 }} />
  );
}
