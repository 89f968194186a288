import { Button, Card, Copy, Input, LeaveGuard, Loaded, NumberField, PageFrame, Section } from '@/components';
import { forRole } from '../components/forRole';
import { RouteSteps } from '../components/RouteSteps';
import { useApprovalRules } from '../hooks/useApprovalRules';

function ApprovalRulesPage() {
  const { control, currency, members, sample, setSample, sampleError, steps, unsaved, saving, save } =
    useApprovalRules();
  return (
    <PageFrame
      title="Approval rules"
      footer={<Button label="Save rules" size="footer" loading={saving} onPress={save} />}
    >
      <Section title={`Limits by role (${currency})`}>
        <Card variant="form">
          <Copy variant="small" muted>
            An item goes to whoever has the lowest limit that covers it, tax included. A personal limit, set under
            People, wins over these.
          </Copy>
          <NumberField control={control} name="approvalLimits.approver" label="Approver limit" />
          <NumberField
            control={control}
            name="approvalLimits.payer"
            label="Payer limit"
            hint="At 0, payers do not approve."
          />
          <NumberField control={control} name="approvalLimits.admin" label="Admin limit" placeholder="No limit" />
          <NumberField
            control={control}
            name="secondApproverAbove"
            label="Second approver above"
            placeholder="Off"
            hint="Larger items need two different approvers."
          />
        </Card>
      </Section>
      <Section title="Who would get it">
        <Card variant="form">
          <Input
            label={`Try an amount (${currency})`}
            keyboardType="decimal-pad"
            selectTextOnFocus
            value={sample}
            onChangeText={setSample}
            error={sampleError}
            hint="Follows the figures above, saved or not. An item's own author is always passed over."
          />
        </Card>
        <Loaded query={members}>{() => <RouteSteps steps={steps} />}</Loaded>
      </Section>
      <Section title="Matching">
        <Card variant="form">
          <NumberField
            control={control}
            name="priceTolerancePercent"
            label="Price tolerance (%)"
            hint="An invoice price further than this from the PO price is an exception."
          />
        </Card>
      </Section>
      <LeaveGuard when={unsaved} />
    </PageFrame>
  );
}

export const ApprovalRulesScreen = forRole('administer', ApprovalRulesPage);
