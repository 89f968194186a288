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
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg }}>
      <Copy muted={!strong} variant={strong ? 'strong' : 'body'}>
        {label}
      </Copy>
      <Copy selectable tone={tone} variant={strong ? 'strong' : 'body'} style={{ flexGrow: 1, textAlign: 'right' }}>
        {value}
      </Copy>
    </View>
  );
}
