import type { Payable, SourceAccount } from '@payables/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Button, Empty, Loaded, Notice, Page, PagedList } from '@/components';
import { usePayablesQuery, useSourceAccountsQuery } from '@/data/endpoints/payments';
import { formatAmount, formatCount } from '@/format';
import { AmountSheet } from '../components/AmountSheet';
import { PayeeGroup } from '../components/PayeeGroup';
import { ReviewSheet } from '../components/ReviewSheet';
import { RunTermsCard } from '../components/RunTermsCard';
import { useScheduler, type PayeeRows } from '../hooks/useScheduler';
import { partProblem, readPlan, type RunLine, type RunTerms } from '../runPlan';

const TITLE = 'Pay bills';

export function SchedulerScreen() {
  const link = useLocalSearchParams<{ sourceId?: string; sourceIds?: string; plan?: string }>();
  const plan = readPlan(link.plan);
  const preselected = (link.sourceIds ?? link.sourceId)?.split(',') ?? Object.keys(plan);
  const payables = usePayablesQuery();
  const accounts = useSourceAccountsQuery();
  const [first, ...others] = accounts.data ?? [];
  if (payables.data && first) {
    return (
      <Run
        key={link.plan ?? preselected.join()}
        plan={plan}
        payables={payables.data}
        accounts={[first, ...others]}
        preselected={preselected}
        refetch={payables.refetch}
      />
    );
  }
  return (
    <Page title={TITLE}>
      <Loaded query={payables}>
        {() => (
          <Loaded query={accounts}>
            {() => (
              <Empty
                icon={Landmark}
                title="Add an account to pay from"
                message="Payments need one of your company's bank accounts."
                action={{ label: 'Open accounts', onPress: () => router.push('/source-accounts') }}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}

interface RunProps {
  payables: Payable[];
  accounts: [SourceAccount, ...SourceAccount[]];
  preselected: string[];
  plan: RunTerms['plan'];
  refetch: () => unknown;
}

function Run({ payables, accounts, preselected, plan, refetch }: RunProps) {
  const run = useScheduler(payables, accounts, preselected, plan);
  const [editing, setEditing] = useState<RunLine>();
  const { review, tickedCount, dueSoonCount } = run;
  const hasPayables = payables.length > 0;
  const header = (
    <>
      <RunTermsCard run={run} />
      {dueSoonCount > 0 && (
        <Button
          label={`Select all due within a week (${dueSoonCount})`}
          variant="outlined"
          size="small"
          onPress={run.tickDueSoon}
        />
      )}
    </>
  );
  const footer = (
    <>
      {run.fallsOnWeekend && (
        <Notice tone="waiting" message="A pay date falls on a weekend. Banks send it on the next working day." />
      )}
      {tickedCount > 1 && (
        <Button label={`Clear ${tickedCount} selected`} variant="text" size="small" onPress={run.clear} />
      )}
      <Button
        size="footer"
        disabled={tickedCount === 0}
        onPress={run.openReview}
        label={
          tickedCount
            ? `Review ${formatCount(run.paymentCount, 'payment')} · ${formatAmount(run.total, run.account.currency)}`
            : 'Choose what to pay'
        }
      />
    </>
  );
  return (
    <Page title={TITLE} scroll={false} footer={hasPayables && footer}>
      <PagedList<PayeeRows>
        query={{ data: run.groups, refetch }}
        keyOf={([{ payable }]) => payable.payeeId}
        header={hasPayables ? header : null}
        renderItem={(rows) => (
          <PayeeGroup rows={rows} today={run.today} onToggle={run.toggle} onEditAmount={setEditing} />
        )}
        empty={{
          icon: CircleCheck,
          title: 'Nothing to pay',
          message: 'Invoices and personal expenses appear here once approved.',
        }}
      />
      {editing && (
        <AmountSheet
          title={editing.payable.label}
          label="Amount to pay"
          hint={`${formatAmount(editing.payable.available, editing.payable.currency)} is open. A part payment earns no discount.`}
          initial={editing.isPart ? editing.amount : editing.payable.available}
          problemWith={(amount) => partProblem(editing.payable, amount)}
          onSave={(amount) => {
            run.setPart(editing.payable.id, amount);
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
      {review && <ReviewSheet review={review} onPin={(pin) => run.confirm(review, pin)} onClose={run.closeReview} />}
    </Page>
  );
}
