import { SECOND_MS } from '@podyezd/domain';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, ItemRow } from '@/shared/components/ui';
import { SHADOWS } from '@/shared/design/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { showToast, useOverlayStore } from '@/store/overlayStore';

const ALERT_DURATION_MS = 7 * SECOND_MS;
const CONFIRMATION_DURATION_MS = 3 * SECOND_MS;

export function ToastHost({ onOpenPath }: { onOpenPath(path: string): void }): ReactNode {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.body ?? ''}`);
    const timer = setTimeout(
      () => showToast(null),
      toast.path ? ALERT_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { title, body, path } = toast;
  function openToast(): void {
    showToast(null);
    if (path) onOpenPath(path);
  }
  return (
    <View
      role="alert"
      className="absolute w-full max-w-[440px] self-center px-3"
      style={{ top: insets.top + 6 }}
    >
      <View
        className="flex-row items-center rounded-card border border-divider bg-surface py-2 pl-3 pr-1"
        style={SHADOWS.raised}
      >
        <View className="flex-1">
          <ItemRow
            title={title}
            subtitle={body}
            hasChevron={false}
            onPress={openToast}
            appearance={
              path ? { icon: 'notifications', tone: 'blue' } : { icon: 'checkmark', tone: 'green' }
            }
          />
        </View>
        <IconButton icon="close" label={t('common.dismiss')} onPress={() => showToast(null)} />
      </View>
    </View>
  );
}
