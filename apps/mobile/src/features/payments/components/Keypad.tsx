import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { radius, space, usePalette } from '@/theme';
import { type KeyHandlers, useTypedKeys } from '../hooks/useTypedKeys';

const KEY_WIDTH = 88;

export function Keypad({ disabled, onDigit, onErase }: KeyHandlers & { disabled: boolean }) {
  const palette = usePalette();
  useTypedKeys({ onDigit, onErase });
  return (
    <View style={styles.keys}>
      {[...'1234567890'].map((digit) => (
        <Tap
          key={digit}
          disabled={disabled}
          onPress={() => onDigit(digit)}
          style={[styles.key, { backgroundColor: palette.card }]}
        >
          <Copy variant="figure">{digit}</Copy>
        </Tap>
      ))}
      <Tap aria-label="Delete last digit" disabled={disabled} onPress={onErase} style={styles.key}>
        <Delete size={24} color={palette.text} />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignSelf: 'center',
    gap: space.sm,
    width: 3 * KEY_WIDTH + 2 * space.sm,
  },
  key: { width: KEY_WIDTH, minHeight: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radius.xl },
});
