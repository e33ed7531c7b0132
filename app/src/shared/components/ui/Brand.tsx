import { PRODUCT_NAMES } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PALETTES } from '@/shared/design/tokens';
import { useLanguage } from '@/shared/i18n/useTranslation';
import { Text } from './Text';

const WINDOW_GRIDS = [
  { x: 10, y: 68, columnCount: 2, rowCount: 4, step: 14, litIndexes: [3] },
  { x: 123, y: 48, columnCount: 2, rowCount: 5, step: 14, litIndexes: [2, 7] },
  { x: 51.5, y: 23, columnCount: 4, rowCount: 4, step: 15, litIndexes: [1, 7, 8, 14] },
];

const WINDOWS = WINDOW_GRIDS.flatMap(({ x, y, columnCount, rowCount, step, litIndexes }) =>
  Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: x + (index % columnCount) * step,
    y: y + Math.floor(index / columnCount) * (step + 2.5),
    isLit: litIndexes.includes(index),
  })),
);

export function HouseIllustration({ width = 150 }: { width?: number }): ReactNode {
  const { illustration, highlight, white, headerMiddle } = PALETTES.light;
  return (
    <Svg aria-hidden width={width} height={(width * 170) / 150} viewBox="0 0 150 170">
      <Rect x={0} y={58} width={42} height={120} rx={5} fill={illustration} opacity={0.16} />
      <Rect x={114} y={38} width={46} height={140} rx={5} fill={illustration} opacity={0.16} />
      <Path
        d="M42 170V17a5 5 0 0 1 5-5h15V7a3 3 0 0 1 3-3h26a3 3 0 0 1 3 3v5h15a5 5 0 0 1 5 5v153z"
        fill={illustration}
        opacity={0.3}
      />
      {WINDOWS.map(({ x, y, isLit }) => (
        <Rect
          key={`${x}:${y}`}
          x={x}
          y={y}
          width={7.5}
          height={9.5}
          rx={2}
          fill={isLit ? highlight : white}
          opacity={isLit ? 0.95 : 0.17}
        />
      ))}
      <Path
        d="M66 150v-38a12 12 0 0 1 24 0v38"
        fill="none"
        stroke={white}
        strokeWidth={2.5}
        opacity={0.9}
      />
      <Path d="M70 150v-38a8 8 0 0 1 16 0v38z" fill={highlight} />
      <Circle cx={82} cy={120} r={1.5} fill={headerMiddle} />
    </Svg>
  );
}

export function Logo({ subtitle }: { subtitle?: string }): ReactNode {
  const { highlight, white, headerMiddle } = PALETTES.light;
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg aria-hidden width={44} height={44} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={white} />
        <Path
          d="M14 37V21a10 10 0 0 1 20 0v16M10 37.5h28"
          fill="none"
          stroke={headerMiddle}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d="M18 34V21a6 6 0 0 1 12 0v13z" fill={highlight} />
        <Circle cx={26.8} cy={26.5} r={1.4} fill={headerMiddle} />
      </Svg>
      <View className="flex-1">
        <Text variant={subtitle ? 'heading' : 'title'} color="white">
          {PRODUCT_NAMES[useLanguage()]}
        </Text>
        {subtitle && (
          <Text variant="tiny" color="white">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
