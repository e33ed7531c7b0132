import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/shared/design/layout';
import { usePalette } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';
import { Gradient } from './Gradient';
import { SpacedRow } from './Rows';
import { Text } from './Text';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-divider"
    >
      <View className="h-full" style={{ width: `${percent}%` }}>
        <Gradient from="chartGreen" to="chartBlue" />
      </View>
    </View>
  );
}

const MAX_LEGEND_COLUMNS = 3;

interface SplitBarPart {
  label: string;
  valueText: string;
  weight: number;
  color: ColorName;
}

export function SplitBar({ parts }: { parts: SplitBarPart[] }): ReactNode {
  const palette = usePalette();
  const isGrid = !useHasLargeText() && parts.length > MAX_LEGEND_COLUMNS;
  return (
    <View className="gap-2.5">
      <View className="h-2.5 flex-row gap-1">
        {parts.map(({ label, weight, color }) => (
          <View
            key={label}
            className="min-w-2.5 rounded-full"
            style={{ flexGrow: Math.abs(weight), backgroundColor: palette[color] }}
          />
        ))}
      </View>
      <SpacedRow>
        {parts.map(({ label, valueText, color }) => (
          <View key={label} className={isGrid ? 'w-[47%]' : 'max-w-full'}>
            <View className="flex-row items-center gap-1.5">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[color] }} />
              <Text variant="tiny" color="textSecondary">
                {label}
              </Text>
            </View>
            <Text variant="bodyStrong">{valueText}</Text>
          </View>
        ))}
      </SpacedRow>
    </View>
  );
}
