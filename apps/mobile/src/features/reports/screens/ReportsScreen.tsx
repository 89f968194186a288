import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import List from 'lucide-react-native/icons/list';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Store from 'lucide-react-native/icons/store';
import { Card, PageFrame, Row, Section } from '@/components';
import { PeriodChoice } from '../components/DateChoice';
import { ExportButton } from '../components/ExportButton';
import { usePeriod } from '../hooks/useReportDates';

const REPORTS = [
  { title: 'Aged payables', note: 'What is owed to whom, and how late', icon: Hourglass, href: '/report/aging' },
  { title: 'Received, not invoiced', note: 'The goods to accrue for', icon: PackageCheck, href: '/report/unbilled' },
  {
    title: 'Roll-forward',
    note: 'From opening to closing balance',
    icon: ArrowRightLeft,
    href: '/report/roll-forward',
  },
  {
    title: 'Vendor statement',
    note: 'One vendor’s invoices, credits and payments',
    icon: Store,
    href: '/report/statement',
  },
  { title: 'Spend', note: 'By vendor and month', icon: ChartBar, href: '/report/spend' },
] as const;

export function ReportsScreen() {
  const period = usePeriod();
  return (
    <PageFrame title="Month end">
      <Card variant="rows">
        {REPORTS.map(({ href, ...report }) => (
          <Row key={href} {...report} onPress={() => router.push(href)} />
        ))}
      </Card>
      <Section title="For your accounts">
        <PeriodChoice period={period} />
        <Card variant="rows">
          <Row
            title="Invoice lines"
            note="With account codes, by issue date"
            icon={List}
            right={<ExportButton name="invoice-lines" of="invoice lines" filter={period} />}
          />
          <Row
            title="Payments"
            note="With their status, by pay date"
            icon={Banknote}
            right={<ExportButton name="payments" of="payments" filter={period} />}
          />
        </Card>
      </Section>
    </PageFrame>
  );
}
