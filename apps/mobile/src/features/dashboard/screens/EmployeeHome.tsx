import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { Button, Card, Copy, Fab, Loaded, PageFrame, Row, Section, type PageFrameProps } from '@/components';
import { itemsOf } from '@/data';
import { useExpectedDeliveriesQuery } from '@/data/endpoints/dashboard';
import { useExpensesInfiniteQuery } from '@/data/endpoints/expenses';
import { ExpenseCard } from '@/features/expenses';
import { formatFullDate } from '@/format';

const RECENT_EXPENSES = 3;

export function EmployeeHome(top: Pick<PageFrameProps, 'title' | 'actions'>) {
  const deliveries = useExpectedDeliveriesQuery();
  const expenses = useExpensesInfiniteQuery();
  return (
    <PageFrame
      {...top}
      nav="tab"
      onRefresh={() => Promise.all([deliveries.refetch(), expenses.refetch()])}
      fab={<Fab icon={Camera} label="Capture receipt" onPress={() => router.push('/capture?for=receipt')} />}
    >
      <Section
        title="POs to receive"
        action={
          <Button label="All POs" variant="text" size="small" onPress={() => router.navigate('/purchase-orders')} />
        }
      >
        <Loaded query={deliveries}>
          {({ items }) =>
            items.length === 0 ? (
              <Copy muted>No deliveries are expected. Approved POs appear here.</Copy>
            ) : (
              <Card variant="rows">
                {items.map(({ id, number, vendorName, deliveryDate }) => (
                  <Row
                    key={id}
                    icon={PackageCheck}
                    title={vendorName}
                    note={`${number} · expected ${formatFullDate(deliveryDate)}`}
                    onPress={() => router.push({ pathname: '/order/receive', params: { id } })}
                  />
                ))}
              </Card>
            )
          }
        </Loaded>
      </Section>
      <Section
        title="My expenses"
        action={<Button label="All expenses" variant="text" size="small" onPress={() => router.push('/expenses')} />}
      >
        <Loaded query={expenses}>
          {(pages) => {
            const recent = itemsOf(pages).slice(0, RECENT_EXPENSES);
            if (recent.length === 0)
              return <Copy muted>Paid for something for work? Capture the receipt, then file it.</Copy>;
            return recent.map((expense) => <ExpenseCard key={expense.id} expense={expense} />);
          }}
        </Loaded>
        <Button label="New expense" variant="outlined" onPress={() => router.push('/expense/edit')} />
      </Section>
    </PageFrame>
  );
}
