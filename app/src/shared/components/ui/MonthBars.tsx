import type { Month } from '@podyezd/domain';
import { useEffect, useId, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, {
  Defs,
  LinearGradient as SvgGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import { usePalette } from '@/shared/design/theme';
import { DURATIONS_MS } from '@/shared/design/tokens';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PLOT_HEIGHT = 112;
const LABEL_SPACE = 42;
const MIN_BAR_HEIGHT = 4;

export interface MonthBar {
  month: Month;
  value: number;
  /** Drawn above the bar. */
  shortText?: string;
  /** Read by screen readers after the month. */
  description: string;
  isEstimated?: boolean;
  hasMarker?: boolean;
}

export function BarShape({
  isEstimated,
  isSelected,
}: {
  isEstimated?: boolean;
  isSelected?: boolean;
}): ReactNode {
  const palette = usePalette();
  const fillId = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%">
      <Defs>
        {isEstimated ? (
          <Pattern id={fillId} width={6} height={6} patternUnits="userSpaceOnUse">
            <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={palette.outline} strokeWidth={1.5} />
          </Pattern>
        ) : (
          <SvgGradient id={fillId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={isSelected ? palette.link : palette.chartGreen} />
            <Stop offset={1} stopColor={isSelected ? palette.link : palette.chartBlue} />
          </SvgGradient>
        )}
      </Defs>
      <Rect
        width="100%"
        height="100%"
        rx={6}
        fill={`url(#${fillId})`}
        stroke={isEstimated ? palette.outline : undefined}
      />
    </Svg>
  );
}

export function BarMarker(): ReactNode {
  return (
    <View className="h-[18px] w-[18px] items-center justify-center rounded-full bg-violet">
      <Icon name="swap-horizontal" size={12} color="surface" />
    </View>
  );
}

function BarColumn({
  bar,
  height,
  isSelected,
  onPress,
}: {
  bar: MonthBar;
  height: number;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  const { formatMonth, formatDatePattern } = useFormatters();
  const isNarrow = useWindowDimensions().width < 360;
  const animatedHeight = useSharedValue(0);
  useEffect(
    () => animatedHeight.set(withTiming(height, { duration: DURATIONS_MS.chart })),
    [animatedHeight, height],
  );
  const heightStyle = useAnimatedStyle(() => ({ width: '72%', height: animatedHeight.get() }));
  const textProps = isSelected
    ? ({ variant: 'chartStrong' } as const)
    : ({ variant: 'chart', color: 'textMuted' } as const);
  return (
    <Touchable
      aria-label={`${formatMonth(bar.month)}: ${bar.description}`}
      onPress={onPress}
      className="flex-1 items-center justify-end gap-1"
    >
      {bar.hasMarker && <BarMarker />}
      <Text {...textProps} className="-mx-3">
        {bar.shortText}
      </Text>
      <Animated.View style={heightStyle}>
        <BarShape isEstimated={bar.isEstimated} isSelected={isSelected} />
      </Animated.View>
      <Text {...textProps} className="-mx-3">
        {formatDatePattern(bar.month, 'LLL').slice(0, isNarrow ? 1 : 3)}
      </Text>
    </Touchable>
  );
}

export function MonthBars({
  bars,
  selectedMonth,
  onSelect,
}: {
  bars: MonthBar[];
  selectedMonth?: Month;
  onSelect(month: Month): void;
}): ReactNode {
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value)) || 1;
  return (
    <View
      className="w-full flex-row self-center"
      style={{ minHeight: PLOT_HEIGHT + LABEL_SPACE, maxWidth: bars.length * 56 }}
    >
      {bars.map((bar) => (
        <BarColumn
          key={bar.month}
          bar={bar}
          height={Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * PLOT_HEIGHT)}
          isSelected={bar.month === selectedMonth}
          onPress={() => onSelect(bar.month)}
        />
      ))}
    </View>
  );
}
