import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, size, space, usePalette } from '@/theme';
import { Copy } from './Copy';
import { Tap } from './Tap';

export interface Choice<T> {
  value: T;
  label: string;
  note?: string;
}

export interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label?: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Chips<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const colors = chosen
          ? { backgroundColor: palette.tones.good.tint, borderColor: palette.accent }
          : { backgroundColor: palette.card, borderColor: palette.hairline };
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, colors]}
          >
            <Copy variant="smallStrong" tone={chosen ? 'good' : undefined}>
              {option.label}
            </Copy>
            {chosen && <Check size={16} color={palette.accent} />}
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
