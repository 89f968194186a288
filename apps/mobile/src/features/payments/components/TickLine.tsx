import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { size, space, usePalette } from '@/theme';

interface Props {
  label: string;
  amount: string;
  /** Under the amount. */
  whole?: string | false;
  isTicked: boolean;
  isLocked?: boolean;
  onToggle: () => void;
  /** Under the label. */
  children: ReactNode;
}

export function TickLine({ label, amount, whole, isTicked, isLocked, onToggle, children }: Props) {
  const palette = usePalette();
  const Mark = isLocked ? Lock : isTicked ? CircleCheck : Circle;
  return (
    <Tap role="checkbox" aria-checked={isTicked} disabled={isLocked} onPress={onToggle} style={styles.line}>
      <Mark
        size={24}
        color={isTicked ? palette.accent : palette.muted}
        fill={isTicked ? palette.tones.good.tint : 'none'}
      />
      <View style={styles.words}>
        <Copy variant="label">{label}</Copy>
        {children}
      </View>
      <View style={styles.figures}>
        <Copy variant="smallStrong">{amount}</Copy>
        {!!whole && (
          <Copy variant="caption" muted>
            of {whole}
          </Copy>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
