import { DECIMAL_SEPARATORS, type MeterUnit } from '@podyezd/domain';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Gradient, OverlayInput, Text } from '@/shared/components/ui';
import { DURATIONS_MS, type ColorName } from '@/shared/design/tokens';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';
import { getDialDecimals } from './meterLabels';

const MIN_INTEGER_DIGITS = 5;
const ROLL_DISTANCE = 12;

interface DialDigitProps {
  digit: string;
  isFraction?: boolean;
  isDimmed?: boolean;
  isDisabled: boolean;
}

function DialDigit({ digit, isFraction, isDimmed, isDisabled }: DialDigitProps): ReactNode {
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(ROLL_DISTANCE);
    offset.set(withTiming(0, { duration: DURATIONS_MS.digit }));
  }, [digit, offset]);
  const rollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  let color: ColorName = isDimmed ? 'dialDim' : 'white';
  if (isDisabled) color = isFraction ? 'danger' : 'textSecondary';
  const disabledClass = isFraction ? 'bg-roseTint' : 'bg-divider';
  return (
    <View
      className={clsx(
        'h-[68px] max-w-12 flex-1 items-center justify-center overflow-hidden rounded-lg',
        isDisabled ? disabledClass : 'bg-dialDark',
      )}
    >
      {!isDisabled && (
        <Gradient
          isVertical
          from={isFraction ? 'dialRedDark' : 'dialDark'}
          to={isFraction ? 'dialRedLight' : 'dialLight'}
        />
      )}
      <Animated.View style={rollStyle}>
        <Text variant="title" color={color} allowFontScaling={false}>
          {digit}
        </Text>
      </Animated.View>
    </View>
  );
}

interface DialInputProps {
  text: string;
  unit: MeterUnit;
  hasError?: boolean;
  /** Omit to disable the input. */
  onChangeText?(text: string): void;
  onSubmit?(): void;
}

/** One decimal text input, drawn as the meter's dial. */
export function DialInput({
  text,
  unit,
  hasError,
  onChangeText,
  onSubmit,
}: DialInputProps): ReactNode {
  const t = useTranslation();
  const separator = DECIMAL_SEPARATORS[useLanguage()];
  const [isFocused, setIsFocused] = useState(false);
  const isDisabled = !onChangeText;

  const [typedInteger = '', ...typedFractions] = text.replace(/\s/g, '').split(/[.,]/);
  const integerDigits = [...typedInteger.padStart(MIN_INTEGER_DIGITS, '0')];
  const fractionDigits = [
    ...typedFractions.join(separator).padEnd(Math.max(1, getDialDecimals(unit)), '0'),
  ];
  const paddingCount = integerDigits.length - typedInteger.length;
  const borderClass = isFocused ? 'border-link' : 'border-divider';

  return (
    <View
      className={clsx(
        'rounded-button border-2 bg-surfaceMuted p-1.5',
        hasError ? 'border-danger' : borderClass,
      )}
    >
      <View aria-hidden className="flex-row items-end justify-center gap-[3px]">
        {integerDigits.map((digit, index) => (
          <DialDigit
            key={index}
            digit={digit}
            isDimmed={index < paddingCount}
            isDisabled={isDisabled}
          />
        ))}
        <Text variant="title" allowFontScaling={false}>
          {separator}
        </Text>
        {fractionDigits.map((digit, index) => (
          <DialDigit key={index} digit={digit} isFraction isDisabled={isDisabled} />
        ))}
      </View>
      <OverlayInput
        aria-label={t('meters.reading')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        readOnly={isDisabled}
        autoFocus={!isDisabled}
        inputMode="decimal"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
