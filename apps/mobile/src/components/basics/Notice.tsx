import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Copy } from './Copy';
import type { IconType } from './icon';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconType;
  /** Buttons or details under the message. */
  children?: ReactNode;
}

const icons = { neutral: Info, info: Info, good: CircleCheck, waiting: CircleAlert, bad: CircleAlert };

export function Notice({ message, title, tone = 'info', icon, children }: Props) {
  const { ink, tint } = usePalette().tones[tone];
  const Icon = icon ?? icons[tone];
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.box, { backgroundColor: tint }]}>
      <Icon size={20} color={ink} />
      <View style={styles.words}>
        {!!title && (
          <Copy variant="smallStrong" tone={tone}>
            {title}
          </Copy>
        )}
        <Copy variant="small" tone={tone}>
          {message}
        </Copy>
        {!!children && <View style={styles.extras}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  extras: { gap: space.sm, marginTop: space.xs },
  words: { flex: 1, gap: space.xs },
});
