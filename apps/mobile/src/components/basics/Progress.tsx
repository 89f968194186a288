import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Copy } from './Copy';

/** `share` runs from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }) {
  const palette = usePalette();
  const percent = Math.round(share * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.stack}>
      <View style={[styles.track, { backgroundColor: palette.inset }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.mint }]} />
      </View>
      <Copy muted center>
        {label}, {percent}%
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  track: { height: space.md, borderRadius: radius.pill },
});
