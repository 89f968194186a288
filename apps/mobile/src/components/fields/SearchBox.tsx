import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { space, usePalette } from '@/theme';
import { RoundButton } from '../basics/RoundButton';
import { useFieldBox } from './FieldFrame';
import { inputStyles } from './Input';

interface Props {
  /** Shown as the placeholder too. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(undefined, focused);
  return (
    <View style={[box, { paddingLeft: space.lg }, !focused && { borderColor: palette.hairline }]}>
      <Search size={18} color={palette.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputStyles.text, { color: palette.text, paddingHorizontal: space.sm }]}
      />
      {value !== '' && <RoundButton bare icon={X} label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}
