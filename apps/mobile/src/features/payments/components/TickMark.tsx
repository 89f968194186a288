import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';

export type Tick = boolean | 'mixed';

export function TickMark({ tick, isLocked }: { tick: Tick; isLocked?: boolean }) {
  const palette = usePalette();
  const Sign = tick === 'mixed' ? Minus : Check;
  if (isLocked) return <Lock size={22} color={palette.muted} />;
  const look = tick
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { borderColor: palette.border };
  return <View style={[styles.mark, look]}>{!!tick && <Sign size={14} strokeWidth={3} color={palette.card} />}</View>;
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
