import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Icon, Money, Text } from '@/shared/components/ui';
import { usePalette } from '@/shared/design/theme';
import { DURATIONS_MS } from '@/shared/design/tokens';

const RING_SIZE = 104;
const RING_RADIUS = 49;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const PENDING_ARC = 0.3;
const ROTATION_MS = 1200;

const OUTCOMES = {
  pending: { icon: 'time-outline', color: 'link' },
  success: { icon: 'checkmark', color: 'primary' },
  failure: { icon: 'close', color: 'danger' },
  notice: { icon: 'information', color: 'link' },
} as const;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function StatusRing({ isPending }: { isPending: boolean }): ReactNode {
  const { white } = usePalette();
  const arc = useSharedValue(0);
  const rotation = useSharedValue(0);
  useEffect(() => {
    arc.set(withTiming(isPending ? PENDING_ARC : 1, { duration: DURATIONS_MS.ring }));
    rotation.set(
      isPending
        ? withRepeat(withTiming(360, { duration: ROTATION_MS, easing: Easing.linear }), -1)
        : 0,
    );
  }, [arc, rotation, isPending]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get() - 90}deg` }],
  }));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - arc.get()) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <AnimatedCircle
          animatedProps={arcProps}
          cx="50%"
          cy="50%"
          r={RING_RADIUS}
          fill="none"
          stroke={white}
          strokeOpacity={0.8}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
        />
      </Svg>
    </Animated.View>
  );
}

const CONFETTI = [
  { left: -58, top: 6, rotate: '40deg', color: 'white' },
  { left: -76, top: 44, rotate: '20deg', color: 'chartAmber' },
  { left: -52, top: 90, rotate: '-15deg', color: 'chartGreen' },
  { left: 140, top: 14, rotate: '-30deg', color: 'chartCyan' },
  { left: 168, top: 56, rotate: '55deg', color: 'chartAmber' },
  { left: 136, top: 96, rotate: '10deg', color: 'white' },
] as const;

function Confetti(): ReactNode {
  const palette = usePalette();
  return CONFETTI.map(({ left, top, rotate, color }) => (
    <View
      key={rotate}
      className="absolute h-2.5 w-[7px] rounded-sm opacity-80"
      style={{ left, top, backgroundColor: palette[color], transform: [{ rotate }] }}
    />
  ));
}

export function PaymentHero({
  outcome,
  title,
  amount,
}: {
  outcome: keyof typeof OUTCOMES;
  title: string;
  amount?: number;
}): ReactNode {
  const { icon, color } = OUTCOMES[outcome];
  return (
    <View className="items-center gap-1 pb-2">
      <View
        aria-hidden
        className="mb-3 items-center justify-center"
        style={{ width: RING_SIZE, height: RING_SIZE }}
      >
        {outcome === 'success' && <Confetti />}
        <StatusRing isPending={outcome === 'pending'} />
        <View className="h-20 w-20 items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={46} color={color} />
        </View>
      </View>
      <Text variant="heading" role="status" color="onHeader" className="text-center">
        {title}
      </Text>
      {amount !== undefined && <Money amount={amount} color="onHeader" />}
    </View>
  );
}
