import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';
import { useAsyncPress, type PressHandler } from '@/shared/hooks/useAsyncPress';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted border border-divider', color: 'textPrimary' },
  danger: { className: 'bg-dangerTint', color: 'danger' },
  text: { className: '', color: 'link' },
} as const;

const DISABLED = { className: 'bg-divider', color: 'textSecondary' } as const;
const DISABLED_TEXT = { className: '', color: 'textMuted' } as const;

export interface ButtonProps {
  label: string;
  onPress?: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const press = useAsyncPress(onPress);
  const isBusy = props.isBusy || press.isBusy;
  const disabledStyle = variant === 'text' ? DISABLED_TEXT : DISABLED;
  const { className, color } = isDisabled ? disabledStyle : VARIANTS[variant];
  return (
    <Touchable
      onPress={press.handlePress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={props.accessibilityLabel ?? label}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 overflow-hidden py-2',
        size === 'large' ? 'min-h-[52px] rounded-button' : 'min-h-11 rounded-field',
        variant === 'text' ? 'min-w-11 px-1' : 'px-4',
        className,
        props.className,
      )}
    >
      {variant === 'primary' && !isDisabled && <Gradient from="primary" to="link" />}
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={18} />}
      <Text
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        color={color}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[44%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  isDisabled,
  className,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      disabled={isDisabled}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}
