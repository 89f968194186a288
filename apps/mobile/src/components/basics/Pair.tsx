import { View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Copy } from './Copy';

/** A label and its value. Draws nothing when there is no value. */
export function Pair({
  label,
  value,
  tone,
  strong,
}: {
  label: string;
  value?: string | null;
  tone?: Tone;
  strong?: boolean;
}) {
  if (!value) return null;
  return (
    <View style={{ flexDirection: 'row', gap: space.lg }}>
      <Copy muted={!strong} variant={strong ? 'strong' : 'body'} style={{ maxWidth: '55%' }}>
        {label}
      </Copy>
      <Copy selectable tone={tone} variant={strong ? 'strong' : 'body'} style={{ flex: 1, textAlign: 'right' }}>
        {value}
      </Copy>
    </View>
  );
}
