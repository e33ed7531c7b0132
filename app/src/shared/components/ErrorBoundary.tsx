import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, ScreenFrame } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';

function CrashScreen(): ReactNode {
  const t = useTranslation();
  return (
    <ScreenFrame isRoot>
      <View className="p-4">
        <EmptyState
          icon="alert-circle"
          tone="rose"
          title={t('errors.loadingTitle')}
          message={t('errors.unexpected')}
        >
          <Button label={t('common.retry')} onPress={() => reloadAppAsync()} />
        </EmptyState>
      </View>
    </ScreenFrame>
  );
}

/** Catches render errors, such as a split bundle that could not be downloaded. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}
