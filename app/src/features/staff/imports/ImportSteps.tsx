import type { ImportStatus } from '@podyezd/domain';
import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';

const STEP_KEYS = ['imports.step_file', 'imports.step_check', 'imports.step_publish'] as const;

const COMPLETED_STEP_COUNTS: Record<ImportStatus, number> = {
  checking: 1,
  checked: 1,
  expired: 1,
  failed: 1,
  publishing: 2,
  published: 3,
  withdrawing: 3,
  withdrawn: 3,
};

export function ImportSteps({ status }: { status: ImportStatus }): ReactNode {
  const t = useTranslation();
  const completedCount = COMPLETED_STEP_COUNTS[status];
  return (
    <View className="flex-row items-center gap-2">
      {STEP_KEYS.map((key, index) => {
        const isReached = index <= completedCount;
        return (
          <Fragment key={key}>
            {index > 0 && <View className="h-px w-6 bg-outline" />}
            <View
              className={clsx(
                'h-7 w-7 items-center justify-center rounded-full',
                isReached ? 'bg-primary' : 'bg-divider',
              )}
            >
              {index < completedCount ? (
                <Icon name="checkmark" size={16} color="onPrimary" />
              ) : (
                <Text variant="smallStrong" color={isReached ? 'onPrimary' : 'textSecondary'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text variant="smallStrong" color={isReached ? 'textPrimary' : 'textMuted'}>
              {t(key)}
            </Text>
          </Fragment>
        );
      })}
    </View>
  );
}
