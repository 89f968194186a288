import { zodResolver } from '@hookform/resolvers/zod';
import { amountFigure, MAX_TOTAL, percentFigure, type Company } from '@payables/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useMembersQuery, useUpdateCompanyMutation } from '@/data/endpoints/company';
import { parseTypedNumber } from '@/format';
import { describePerson, isAway } from '../people';
import { previewRoute } from '../routePreview';

// A blank admin limit stands for the largest total, which nobody should have to read or type.
const schema = z
  .object({
    approvalLimits: z.object({ approver: amountFigure, payer: amountFigure, admin: amountFigure.nullish() }),
    priceTolerancePercent: percentFigure,
    secondApproverAbove: amountFigure.nullish(),
  })
  .transform(({ approvalLimits, priceTolerancePercent, secondApproverAbove }) => ({
    approvalLimits: { ...approvalLimits, admin: approvalLimits.admin ?? MAX_TOTAL },
    priceTolerancePercent,
    secondApproverAbove: secondApproverAbove ?? null,
  }));

const rulesOf = ({
  approvalLimits: { approver, payer, admin },
  priceTolerancePercent,
  secondApproverAbove,
}: Company) => ({
  approvalLimits: { approver, payer, admin: admin >= MAX_TOTAL ? null : admin },
  priceTolerancePercent,
  secondApproverAbove,
});

export function useApprovalRules() {
  const { company } = useMe();
  const members = useMembersQuery();
  const [updateCompany, { isLoading }] = useUpdateCompanyMutation();
  const [sample, setSample] = useState('5000');
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: rulesOf(company),
  });

  // The preview follows the form, so that a change can be tried before it is saved.
  const typed = schema.safeParse(useWatch({ control })).data;
  const draft = typed
    ? { ...company, ...typed, approvalLimits: { ...company.approvalLimits, ...typed.approvalLimits } }
    : company;
  const amount = amountFigure.safeParse(parseTypedNumber(sample));
  const steps = amount.success && members.data ? previewRoute(amount.data, members.data, draft) : [];

  return {
    control,
    currency: company.baseCurrency,
    members,
    sample,
    setSample,
    sampleError: sample === '' ? undefined : amount.error?.issues[0]?.message,
    steps: steps.map((holders) =>
      holders.map((holder) => ({
        id: holder.id,
        name: isAway(holder, company.today) ? `${holder.name} (away)` : holder.name,
        note: describePerson(holder, draft),
      })),
    ),
    unsaved: formState.isDirty,
    saving: isLoading,
    save: handleSubmit(async (rules) => {
      const { data, error } = await updateCompany({ id: company.id, ...rules });
      if (!data) return showFailure(error, setError);
      reset(rulesOf(data));
      flash.success('Rules saved');
    }),
  };
}
