import { View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Copy } from './Copy';
import { Disc } from './Disc';
import type { IconType } from './icon';
import { Pill, type PillProps } from './Pill';

interface Props {
  icon: IconType;
  tone?: Tone;
  amount: string;
  note: string;
  pills?: PillProps[];
}

/** The centred top of a detail page. */
export function RecordHead({ icon, tone, amount, note, pills = [] }: Props) {
  return (
    <View style={{ alignItems: 'center', gap: space.sm, paddingVertical: space.sm }}>
      <Disc icon={icon} tone={tone} size={64} />
      <Copy variant="display" center>
        {amount}
      </Copy>
      <Copy muted center>
        {note}
      </Copy>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm }}>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </View>
    </View>
  );
}
