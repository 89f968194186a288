import type { Notification } from '@payables/domain';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Card, Copy, Disc, Pill } from '@/components';
import { formatSince } from '@/format';
import { space } from '@/theme';

function lookOf(kind: string) {
  if (kind.endsWith('.requested')) return { icon: Clock, tone: 'waiting' } as const;
  if (/\.(approved|paid)$/.test(kind)) return { icon: CircleCheck, tone: 'good' } as const;
  if (/\.(rejected|failed)$/.test(kind)) return { icon: CircleX, tone: 'bad' } as const;
  return { icon: Bell, tone: 'info' } as const;
}

export function AlertCard({ alert, onPress }: { alert: Notification; onPress: () => void }) {
  return (
    <Card onPress={onPress} style={{ flexDirection: 'row' }}>
      <Disc {...lookOf(alert.kind)} />
      <View style={{ flex: 1, gap: space.xs }}>
        <Copy variant={alert.read ? 'body' : 'strong'}>{alert.title}</Copy>
        {!!alert.body && (
          <Copy variant="small" muted>
            {alert.body}
          </Copy>
        )}
        <Copy variant="caption" muted>
          {formatSince(alert.at)}
        </Copy>
      </View>
      {!alert.read && <Pill label="New" tone="good" />}
    </Card>
  );
}
