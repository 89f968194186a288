import type { Activity } from '@payables/domain';
import { View } from 'react-native';
import { Card, Copy } from '@/components';
import { formatDateTime } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';

const OPENABLE = ['invoice', 'purchase_order', 'expense'];

export function ChangeCard({ entry }: { entry: Activity }) {
  const { refType, refId, action, summary, userName, at, changes } = entry;
  return (
    <Card onPress={OPENABLE.includes(refType) ? () => openRecord(refType, refId) : undefined}>
      <View style={{ gap: space.xs }}>
        <Copy variant="overline" muted>
          {action.replace(/[._]/g, ' ')}
        </Copy>
        <Copy variant="label">{summary}</Copy>
        {changes.map(({ field, from, to }) => (
          <Copy key={field} variant="small" muted>
            {field}: {from || 'none'} → {to || 'none'}
          </Copy>
        ))}
        <Copy variant="caption" muted>
          {userName} · {formatDateTime(at)}
        </Copy>
      </View>
    </Card>
  );
}
