import type { Dashboard } from '@payables/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { Card, Row, Section } from '@/components';

const STEPS = [
  {
    key: 'team',
    icon: Users,
    title: 'Invite your team',
    note: 'Nobody approves their own items, so you need an approver.',
    href: '/settings/people',
  },
  {
    key: 'vendors',
    icon: Store,
    title: 'Add a vendor',
    note: 'Who you buy from, and on what terms.',
    href: '/vendor/edit',
  },
  {
    key: 'orders',
    icon: ClipboardList,
    title: 'Raise a purchase order',
    note: 'Invoices are checked against it and what arrived.',
    href: '/order/edit',
  },
  {
    key: 'invoices',
    icon: Camera,
    title: 'Add your first invoice',
    note: 'Take a photo or choose a PDF. It is read for you.',
    href: '/capture?for=invoice',
  },
] as const;

export function FirstSteps({ started, mayInvite }: { started: Dashboard['started']; mayInvite: boolean }) {
  return (
    <Section title="No invoices yet. Start here">
      <Card variant="rows">
        {STEPS.filter(({ key }) => key !== 'team' || mayInvite).map(({ key, icon, title, note, href }) => (
          <Row
            key={key}
            icon={started[key] ? Check : icon}
            tone={started[key] ? 'good' : 'neutral'}
            title={title}
            note={started[key] ? 'Done' : note}
            onPress={() => router.push(href)}
          />
        ))}
      </Card>
    </Section>
  );
}
