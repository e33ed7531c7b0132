import { clsx } from 'clsx';
import { Children, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useHasLargeText } from '@/shared/design/layout';
import { usePalette } from '@/shared/design/theme';
import { SpacedRow } from './Rows';
import { Caption, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText(text: string): void;
  hint?: string;
  error?: string;
  isLabelHidden?: boolean;
  accessory?: ReactNode;
}

export function FieldLabel({ label, hint }: { label: string; hint?: string }): ReactNode {
  return (
    <SpacedRow className="px-1">
      <Text variant="smallStrong" color="textSecondary">
        {label}
      </Text>
      {hint && <Caption>{hint}</Caption>}
    </SpacedRow>
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return (
    message && (
      <Caption role="alert" color="danger" className="px-1">
        {message}
      </Caption>
    )
  );
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  accessory,
  className,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const idleColor = isFocused ? palette.link : palette.outline;
  const borderColor = error ? palette.danger : idleColor;
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <FieldLabel label={label} hint={hint} />}
      <View
        className="flex-row items-center rounded-field border bg-surface"
        style={{ borderColor, boxShadow: `0 0 0 ${Number(isFocused)}px ${borderColor}` }}
      >
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={palette.textMuted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...props}
          className={clsx(
            'min-w-0 flex-1 px-3.5 py-3 font-normal text-input text-textPrimary web:outline-none',
            props.multiline && 'min-h-24 web:[field-sizing:content]',
          )}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** Places short fields side by side. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  if (useHasLargeText()) return children;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}

/** An invisible input that covers a drawn representation of its value. */
export function OverlayInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  // iOS delivers no touches to a view whose opacity is below 0.01.
  return (
    <TextInput
      caretHidden
      {...props}
      className="absolute inset-0 h-full w-full text-input text-transparent opacity-[0.02]"
    />
  );
}
