import { clsx } from 'clsx';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DESKTOP_MIN_WIDTH } from '@/shared/design/tokens';
import { InlineErrorContext } from '@/shared/hooks/useAsyncPress';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { IconButton } from './Button';
import { Callout } from './Callout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A bottom sheet on a phone and a centered dialog on desktop. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isWide = useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        className={clsx('flex-1 bg-scrim', isWide ? 'justify-center' : 'justify-end')}
        style={{ paddingTop: insets.top + 24 }}
      >
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <View
          className={clsx(
            'w-full max-w-[520px] shrink self-center bg-surface',
            isWide ? 'mb-6 rounded-card' : 'rounded-t-header',
          )}
        >
          <View className="flex-row items-center justify-between gap-2 pl-5 pr-3 pt-4">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {errorMessage && (
            <View className="px-5 pb-2">
              <Callout tone="danger" message={errorMessage} />
            </View>
          )}
          <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
            <View className="gap-3 px-5 pt-1" style={{ paddingBottom: insets.bottom + 20 }}>
              <InlineErrorContext value={setErrorMessage}>{children}</InlineErrorContext>
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
