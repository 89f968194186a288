import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette, type Tone } from '@/theme';
import { Copy } from './Copy';
import { Disc } from './Disc';
import type { IconType } from './icon';
import { Tap } from './Tap';

interface Props {
  title: string;
  note?: string | null;
  icon?: IconType;
  tone?: Tone;
  value?: string | null;
  /** Takes the chevron's place. */
  right?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, note, icon, tone, value, right, onPress }: Props) {
  const palette = usePalette();
  const content = (
    <>
      {icon && <Disc icon={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Copy variant="label">{title}</Copy>
          {!!note && (
            <Copy variant="caption" muted>
              {note}
            </Copy>
          )}
        </View>
        {!!value && <Copy variant="smallStrong">{value}</Copy>}
      </View>
      {right ?? (onPress && <ChevronRight size={18} color={palette.muted} />)}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // A value that would squeeze the words drops under them.
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
});
