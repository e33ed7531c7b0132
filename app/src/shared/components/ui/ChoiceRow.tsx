import type { ReactNode } from 'react';
import { playHaptic } from '@/shared/platform/haptics';
import { Icon } from './Icon';
import { ItemRow } from './Rows';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface ChoiceRowProps {
  role?: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  /** Moves the indicator to the trailing edge. */
  leading?: ReactNode;
  isChecked: boolean;
  onChange(isChecked: boolean): unknown;
}

export function ChoiceRow({
  role = 'checkbox',
  title,
  subtitle,
  leading,
  isChecked,
  onChange,
}: ChoiceRowProps): ReactNode {
  const indicator = (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={28}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        return onChange(!isChecked);
      }}
    >
      <ItemRow title={title} subtitle={subtitle} leading={leading ?? indicator}>
        {leading && indicator}
      </ItemRow>
    </Touchable>
  );
}
