import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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
  // A mouse cannot swipe, so at desk width the chips wrap.
  const wraps = useWindowDimensions().width >= size.column;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.chips, wraps && styles.wrapped]}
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
  // The strip runs through the page's margins, so that a chip is cut by the screen's edge and invites a swipe.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  wrapped: { flex: 1, flexWrap: 'wrap' },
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
