import { StyleSheet, View } from 'react-native';
import { radius, size, space, usePalette } from '@/theme';
import type { ChoiceProps } from './Chips';
import { Copy } from './Copy';
import { Tap } from './Tap';

export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.inset }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.thumb, chosen && { backgroundColor: palette.card }]}
          >
            <Copy variant="smallStrong" center tone={chosen ? 'good' : 'neutral'}>
              {option.label}
            </Copy>
            {!!option.note && (
              <Copy variant="captionStrong" center>
                {option.note}
              </Copy>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: space.xs, borderRadius: radius.pill },
  thumb: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
