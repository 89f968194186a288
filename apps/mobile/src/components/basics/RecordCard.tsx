import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Card } from './Card';
import { Copy } from './Copy';
import { Disc } from './Disc';
import type { IconType } from './icon';
import { Pill, type PillProps } from './Pill';

export interface RecordCardProps {
  title: string;
  note?: string | null;
  pills?: PillProps[];
  icon: IconType;
  tone?: Tone;
  amount: string;
  date?: string;
  dateTone?: Tone;
  onPress: () => void;
}

export function RecordCard({ title, note, pills = [], icon, tone, amount, date, dateTone, onPress }: RecordCardProps) {
  return (
    <Card onPress={onPress}>
      {pills.length > 0 && (
        <View style={styles.line}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      )}
      <View>
        <Copy variant="strong" numberOfLines={2}>
          {title}
        </Copy>
        {!!note && (
          <Copy variant="small" muted numberOfLines={2}>
            {note}
          </Copy>
        )}
      </View>
      <View style={styles.line}>
        <Disc icon={icon} tone={tone} size={28} />
        <Copy variant="title" style={styles.amount}>
          {amount}
        </Copy>
        {!!date && (
          <Copy variant="caption" muted tone={dateTone}>
            {date}
          </Copy>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  amount: { flexGrow: 1 },
});
