import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TextField } from './TextField';

const DEBOUNCE_MS = 250;

/** `onSearch` must be stable, such as a state setter. */
export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch(query: string): void;
}): ReactNode {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <TextField
      label={label}
      isLabelHidden
      value={text}
      onChangeText={setText}
      maxLength={200}
      inputMode="search"
      autoCorrect={false}
      accessory={
        <View className="pr-3.5">
          <Icon name="search" />
        </View>
      }
    />
  );
}
