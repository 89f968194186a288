import type { TrailEntry } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { Card, Row, Section } from '@/components';
import { formatDateTime } from '@/format';
import { nameHolders, type ItemProps } from '../item';

function lookOf({ decision, reason, userName }: TrailEntry) {
  if (decision === 'rejected') return { title: `Rejected by ${userName}`, icon: X, tone: 'bad' } as const;
  if (reason) return { title: `Overridden by ${userName}`, icon: ShieldAlert, tone: 'waiting' } as const;
  return { title: `Approved by ${userName}`, icon: Check, tone: 'good' } as const;
}

export function ApprovalTrail({ item }: ItemProps) {
  const { approvals, heldSince, holders, routingNote } = item;
  if (approvals.length === 0 && !heldSince) return null;
  return (
    <Section small title="Approval">
      <Card variant="rows">
        {approvals.map((entry, position) => (
          <Row
            key={position}
            {...lookOf(entry)}
            note={[entry.reason && `“${entry.reason}”`, formatDateTime(entry.at)].filter(Boolean).join('\n')}
          />
        ))}
        {!!heldSince && (
          <Row
            icon={holders.length > 0 ? Clock : UserX}
            tone={holders.length > 0 ? 'waiting' : 'bad'}
            title={holders.length > 0 ? `Waiting on ${nameHolders(item)}` : 'Nobody can approve this yet'}
            note={[routingNote, `Since ${formatDateTime(heldSince)}`].filter(Boolean).join('\n')}
          />
        )}
      </Card>
    </Section>
  );
}
