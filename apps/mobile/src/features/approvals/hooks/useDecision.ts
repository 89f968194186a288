import type { Approvable } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { showFailure, toFailure, useMe, useOnline } from '@/data';
import {
  useApproveItemMutation,
  useRecallItemMutation,
  useRejectItemMutation,
  useSubmitItemMutation,
} from '@/data/endpoints/approvals';
import { haptics } from '@/platform/haptics';
import { nameHolders, type ItemProps } from '../item';
import { useMoveOn } from './useMoveOn';

type Step = 'submit' | 'recall' | 'approve' | 'override' | 'reject';

/** A sheet that asks for a reason. It holds the version on show when it opened, which a refresh must not replace. */
interface Question {
  step: 'override' | 'reject';
  version?: number;
}

export function useDecision({ kind, item }: ItemProps) {
  const { user } = useMe();
  const online = useOnline();
  const moveOn = useMoveOn();
  const [submitItem] = useSubmitItemMutation();
  const [recallItem] = useRecallItemMutation();
  const [approveItem] = useApproveItemMutation();
  const [rejectItem] = useRejectItemMutation();
  const [running, setRunning] = useState<Step>();
  const [question, setQuestion] = useState<Question>();

  const target = { kind, id: item.id };
  const seen = { ...target, version: question?.version ?? item.version };

  async function run(step: Step, send: () => { unwrap: () => Promise<Approvable> }, done: (now: Approvable) => string) {
    if (!online) return flash.error("You're offline");
    setRunning(step);
    try {
      flash.success(done(await send().unwrap()));
      if (step === 'approve' || step === 'override') haptics.success();
      setQuestion(undefined);
      if (item.assignedTo.includes(user.id)) void moveOn(item.id);
    } catch (error) {
      showFailure(error);
      // They have now been told of the change, and the sheet shows it, so their next try is for the new version.
      if (toFailure(error).status === 409) setQuestion((open) => open && { step: open.step });
    }
    setRunning(undefined);
  }

  const sentOn = (now: Approvable) => (now.holders.length > 0 ? `Sent to ${nameHolders(now)}` : 'Submitted');
  const approved = (now: Approvable) =>
    now.heldSince ? 'Your approval is recorded. It now needs a second approver.' : 'Your approval is recorded';

  return {
    running,
    asking: question?.step,
    ask: (step: Question['step']) => setQuestion({ step, version: item.version }),
    dismiss: () => setQuestion(undefined),
    submit: () => run('submit', () => submitItem(target), sentOn),
    recall: () =>
      run(
        'recall',
        () => recallItem(target),
        () => 'Recalled. You can edit it again.',
      ),
    approve: () => run('approve', () => approveItem(seen), approved),
    override: (overrideReason: string) => run('override', () => approveItem({ ...seen, overrideReason }), approved),
    reject: (reason: string) =>
      run(
        'reject',
        () => rejectItem({ ...seen, reason }),
        () => 'Sent back with your reason',
      ),
  };
}
