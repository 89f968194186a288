import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Copy } from './Copy';
import type { IconType } from './icon';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconType;
}

export function Pill({ label, tone = 'neutral', icon: Icon }: PillProps) {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {Icon && <Icon size={13} color={ink} />}
      <Copy variant="captionStrong" tone={tone} style={{ flexShrink: 1 }}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
