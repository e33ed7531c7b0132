import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { hasErrorCode } from '@/shared/api/requestErrors';
import type { Tone } from '@/shared/design/tokens';
import { getErrorMessage } from '@/shared/i18n/errorMessage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

const SKELETON_ROW_COUNT = 3;
const PULSE_DURATION_MS = 800;

export function Skeleton(): ReactNode {
  const t = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get(), gap: 20 }));
  return (
    <Card>
      <Animated.View role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-field bg-divider" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/3 rounded-full bg-divider" />
              <View className="h-2.5 w-2/5 rounded-full bg-divider" />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

export function EmptyState({
  icon,
  tone = 'green',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Card>
      <View className="items-center gap-2 px-2 py-4">
        <IconTile icon={icon} tone={tone} size={64} />
        <Text variant="heading" className="mt-2 text-center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

export function NotFoundState(): ReactNode {
  const t = useTranslation();
  return <EmptyState icon="search" tone="neutral" title={t('errors.not_found')} />;
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry(): unknown;
}): ReactNode {
  const t = useTranslation();
  return (
    <EmptyState icon="alert-circle" tone="rose" title={t('errors.loadingTitle')} message={message}>
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch(): Promise<unknown>;
};

/** A failed refetch keeps the cached data, unless the server says that the record is gone. */
export function getUsableData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

/** The loading, offline or error state of a query that has no usable data. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  const t = useTranslation();
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline"
        tone="amber"
        title={t('common.offline')}
        message={t('common.offlineNoData')}
      />
    );
  if (!query.error) return <Skeleton />;
  if (hasErrorCode(query.error, 'not_found')) return <NotFoundState />;
  return <ErrorState message={getErrorMessage(t, query.error)} onRetry={query.refetch} />;
}

export function QueryContent<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const data = getUsableData(query);
  return data === undefined ? <QueryPlaceholder query={query} /> : children(data);
}
