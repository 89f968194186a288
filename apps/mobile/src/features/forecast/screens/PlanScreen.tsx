import type { Planning } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useWindowDimensions, View } from 'react-native';
import {
  BalanceCurve,
  Button,
  Copy,
  LeaveGuard,
  Loaded,
  PageFrame,
  PagedList,
  RoundButton,
  Section,
} from '@/components';
import { usePlanningQuery } from '@/data/endpoints/forecast';
import { goBack } from '@/navigation';
import { space } from '@/theme';
import { BillRow } from '../components/BillRow';
import { PayDateSheet } from '../components/PayDateSheet';
import { PlanEffects, PlanVerdict } from '../components/PlanEffects';
import { type Plan, usePlan } from '../hooks/usePlan';

const TITLE = 'Plan pay dates';
/** From this height, at the usual text size, the curve stays in view while the invoices scroll. */
const ROOMY = 700;

export function PlanScreen() {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const query = usePlanningQuery({ accountId });
  if (query.data) return <Planner planning={query.data} isOfAccount={!!accountId} refetch={query.refetch} />;
  return (
    <PageFrame title={TITLE}>
      <Loaded query={query}>{() => null}</Loaded>
    </PageFrame>
  );
}

interface Props {
  planning: Planning;
  isOfAccount: boolean;
  refetch: () => unknown;
}

function Planner({ planning, isOfAccount, refetch }: Props) {
  const plan = usePlan(planning);
  const { outcome, rows, runs, editing } = plan;
  const { currency } = planning;
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY;
  const hasPlan = runs.length > 0;
  const picture = (
    <>
      <BalanceCurve
        {...planning}
        balances={outcome.balances}
        before={hasPlan ? planning.balances : undefined}
        height={150}
      />
      <PlanEffects outcome={outcome} currency={currency} />
    </>
  );
  const suggest = { label: 'Suggest a plan', icon: Sparkles, onPress: plan.suggest };
  const intro = (
    <>
      {!isRoomy && picture}
      <PlanVerdict plan={plan} currency={currency} />
      {rows.length > 0 && (
        <Section
          title="Approved invoices"
          action={hasPlan && !plan.isSuggested && <Button {...suggest} variant="text" size="small" />}
        >
          <Copy variant="small" muted>
            Tap one to try another date. Nothing is paid until you schedule it.
            {planning.isPartial && ' These are the largest, and those with the best discounts.'}
          </Copy>
        </Section>
      )}
    </>
  );
  return (
    <PageFrame
      title={TITLE}
      scroll={false}
      shows={planning}
      actions={hasPlan && <RoundButton icon={Undo2} label="Clear the plan" onPress={plan.reset} />}
      header={isRoomy && picture}
      footer={
        rows.length > 0 && (
          <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
            {(hasPlan ? runs : [suggest]).map((action, place) => (
              <Button
                key={action.label}
                {...action}
                variant={place ? 'outlined' : 'filled'}
                size="footer"
                style={{ flexGrow: 1 }}
              />
            ))}
          </View>
        )
      }
    >
      <PagedList<Plan['rows'][number]>
        query={{ data: rows, refetch }}
        keyOf={({ bill }) => bill.id}
        header={intro}
        renderItem={(row) => <BillRow {...row} currency={currency} onPress={() => plan.setEditing(row.bill)} />}
        empty={{
          icon: CalendarCheck,
          title: 'Nothing left to plan',
          message: `Invoices appear here from when they are approved until they are scheduled${isOfAccount ? ', under the main account of their currency' : ''}.`,
          action: { label: 'Back to the forecast', onPress: goBack },
        }}
      />
      {editing && <PayDateSheet bill={editing} plan={plan} planning={planning} />}
      <LeaveGuard when={plan.isUnsaved} />
    </PageFrame>
  );
}
