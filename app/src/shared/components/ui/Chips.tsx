import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/shared/design/layout';
import { playHaptic } from '@/shared/platform/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_STYLES = {
  surface: {
    selected: { className: 'border-primary bg-primary', color: 'onPrimary' },
    idle: { className: 'border-divider bg-surface', color: 'textSecondary' },
  },
  header: {
    selected: { className: 'border-headerSelected bg-headerSelected', color: 'onHeaderSelected' },
    idle: { className: 'border-transparent bg-headerControl', color: 'onHeader' },
  },
} as const;

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel(option: Value): string;
  onChange(option: NoInfer<Value>): unknown;
  placement?: keyof typeof CHIP_STYLES;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
  placement = 'surface',
}: ChipGroupProps<Value>): ReactNode {
  const { isDesktop } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5 gap-y-2">
      {options.map((option) => {
        const { className, color } = CHIP_STYLES[placement][option === value ? 'selected' : 'idle'];
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            className={clsx(
              'min-h-11 max-w-full items-center justify-center rounded-full border',
              isDesktop ? 'px-4' : 'min-w-11 grow px-2',
              className,
            )}
            onPress={() => {
              playHaptic('selection');
              return onChange(option);
            }}
          >
            <Text variant="smallStrong" color={color}>
              {getLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
