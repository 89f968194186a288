import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Tap } from '@/components';
import { size, space } from '@/theme';
import { type Tick, TickMark } from './TickMark';

interface Props {
  label: string;
  amount?: string;
  /** One of a payee's several, set in from the payee's own line. */
  isInner?: boolean;
  tick: Tick;
  isLocked?: boolean;
  onToggle: () => void;
  /** A button at the end of the line. */
  action?: ReactNode;
  /** Under the label. */
  children: ReactNode;
}

export function TickLine({ label, amount, isInner, tick, isLocked, onToggle, action, children }: Props) {
  return (
    <View style={[styles.line, isInner && styles.inner]}>
      <Tap role="checkbox" aria-checked={tick} disabled={isLocked} onPress={onToggle} style={styles.target}>
        <TickMark tick={tick} isLocked={isLocked} />
        <View style={styles.words}>
          <View style={styles.top}>
            <Copy variant={isInner ? 'small' : 'strong'} muted={isLocked} style={styles.label}>
              {label}
            </Copy>
            <Copy variant={isInner ? 'small' : 'smallStrong'} muted={isLocked}>
              {amount}
            </Copy>
          </View>
          {children}
        </View>
      </Tap>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  inner: { paddingLeft: space.lg },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target },
  words: { flex: 1 },
  // A long amount drops under the label rather than squeeze it.
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  action: { width: size.target, marginRight: -space.md },
});
