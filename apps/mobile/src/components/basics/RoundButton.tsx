import { StyleSheet, View } from 'react-native';
import { radius, size, usePalette, type Tone } from '@/theme';
import type { IconType } from './icon';
import { Tap } from './Tap';

interface Props {
  icon: IconType;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** No disc behind the icon. */
  bare?: boolean;
  dot?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon: Icon, label, onPress, tone, bare, dot, disabled }: Props) {
  const palette = usePalette();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.disc, !bare && { backgroundColor: palette.card }, disabled && { opacity: 0.4 }]}
    >
      <Icon size={22} color={tone ? palette.tones[tone].ink : palette.text} />
      {dot && <View style={[styles.dot, { backgroundColor: palette.tones.bad.fill }]} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { position: 'absolute', top: 8, right: 10, width: 8, height: 8, borderRadius: radius.pill },
});
