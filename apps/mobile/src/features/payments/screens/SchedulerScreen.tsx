import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import ListX from 'lucide-react-native/icons/list-x';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Button, Copy, Empty, Loaded, Notice, PageFrame, PagedList, RoundButton, SearchBox } from '@/components';
import { usePayablesQuery, useSourceAccountsQuery } from '@/data/endpoints/payments';
import { formatAmount, formatBrief, formatCount, formatDay } from '@/format';
import { AmountSheet } from '../components/AmountSheet';
import { PayeeGroup } from '../components/PayeeGroup';
import { QuickPicks } from '../components/QuickPicks';
import { ReviewSheet } from '../components/ReviewSheet';
import { RunTermsCard } from '../components/RunTermsCard';
import { useScheduler, type PayeeRows, type RunStart } from '../hooks/useScheduler';
import type { RunLink } from '../runLink';
import { partProblem, type RunLine } from '../runPlan';

const TITLE = 'Pay bills';
const SEARCH_FROM = 9;

export function SchedulerScreen() {
  const link = useLocalSearchParams<RunLink>();
  const payables = usePayablesQuery();
  const accounts = useSourceAccountsQuery();
  const [first, ...others] = accounts.data ?? [];
  if (payables.data && first) {
    return (
      <Run
        key={JSON.stringify(link)}
        link={link}
        payables={payables.data}
        accounts={[first, ...others]}
        refetch={payables.refetch}
      />
    );
  }
  return (
    <PageFrame title={TITLE}>
      <Loaded query={payables}>
        {() => (
          <Loaded query={accounts}>
            {() => (
              <Empty
                icon={Landmark}
                title="Add an account to pay from"
                message="Payments need one of your company's bank accounts."
                action={{ label: 'Add an account', onPress: () => router.push('/source-accounts?add=1') }}
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </PageFrame>
  );
}

function Run({ refetch, ...start }: RunStart & { refetch: () => unknown }) {
  const run = useScheduler(start);
  const [editing, setEditing] = useState<RunLine>();
  const { review, tickedCount, paymentCount, leftOut } = run;
  const hasPayables = start.payables.length > 0;
  const header = (
    <>
      <RunTermsCard run={run} />
      {!!leftOut && <Notice tone="waiting" message={leftOut} />}
      <QuickPicks run={run} />
    </>
  );
  const action = paymentCount
    ? `Review ${formatCount(paymentCount, 'payment')} · ${formatBrief(run.total, run.account.currency)}`
    : 'Review credits';
  const footer = (
    <>
      {!!run.refusal && <Notice tone="bad" title="Nothing was paid" message={run.refusal} />}
      {!!run.weekendDay && (
        <Copy role="status" variant="caption" tone="waiting" center>
          {formatDay(run.weekendDay)} falls on a weekend. Banks pay on the next working day.
        </Copy>
      )}
      <Button
        size="footer"
        disabled={!tickedCount}
        onPress={run.openReview}
        label={tickedCount ? action : 'Choose what to pay'}
      />
    </>
  );
  return (
    <PageFrame
      title={TITLE}
      scroll={false}
      actions={
        tickedCount > 1 && <RoundButton icon={ListX} label={`Clear ${tickedCount} selected`} onPress={run.clear} />
      }
      header={
        (start.payables.length >= SEARCH_FROM || !!run.search) && (
          <SearchBox label="Search payees and numbers" value={run.search} onChange={run.setSearch} />
        )
      }
      footer={hasPayables && footer}
    >
      <PagedList<PayeeRows>
        query={{ data: run.groups, refetch }}
        keyOf={([{ payable }]) => payable.payeeId}
        header={hasPayables ? header : null}
        renderItem={(rows) => <PayeeGroup rows={rows} run={run} onEditAmount={setEditing} />}
        empty={
          run.search
            ? { icon: SearchX, title: 'No bill matches', message: 'Try another payee or number.' }
            : {
                icon: CircleCheck,
                title: 'Nothing to pay',
                message: 'Invoices and personal expenses appear here once approved.',
              }
        }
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
    </PageFrame>
  );
}
