import type { Action, Approvable } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Button, Copy, ReasonSheet } from '@/components';
import { space } from '@/theme';
import { useDecision } from '../hooks/useDecision';
import type { ItemProps } from '../item';

const STEPS: readonly Action[] = ['submit', 'recall', 'approve', 'reject'];

/** Lets a page leave out its footer when there would be nothing in it. */
export const hasApprovalActions = (item: Approvable) => item.actions.some((action) => STEPS.includes(action));

export function ApprovalActions({ kind, item }: ItemProps) {
  const decision = useDecision({ kind, item });
  if (!hasApprovalActions(item)) return null;

  const may = (action: Action) => item.actions.includes(action);
  const blocked = may('approve') && !!item.needsOverride;
  const stateOf = (step: typeof decision.running) => ({
    loading: decision.running === step,
    disabled: !!decision.running,
  });

  return (
    <View style={styles.stack}>
      {blocked && (
        <View style={styles.blocked}>
          <Copy variant="small" muted style={styles.share}>
            {item.onHold
              ? 'On hold until its exceptions clear or you override them.'
              : 'Its exceptions must clear, or be overridden with a reason.'}
          </Copy>
          <Button label="Override" variant="outlined" size="small" onPress={() => decision.ask('override')} />
        </View>
      )}
      {(may('reject') || (may('approve') && !item.onHold)) && (
        <View style={styles.pair}>
          {may('reject') && (
            <Button
              label="Reject"
              variant="danger"
              disabled={!!decision.running}
              onPress={() => decision.ask('reject')}
              style={styles.share}
            />
          )}
          {may('approve') && (
            <Button
              label="Approve"
              {...stateOf('approve')}
              disabled={blocked || !!decision.running}
              onPress={decision.approve}
              style={styles.main}
            />
          )}
        </View>
      )}
      {may('submit') && <Button label="Submit for approval" {...stateOf('submit')} onPress={decision.submit} />}
      {/* An approver sends an item back by rejecting it, which tells its author why. */}
      {may('recall') && !may('reject') && (
        <Button label="Recall" variant="outlined" {...stateOf('recall')} onPress={decision.recall} />
      )}

      <ReasonSheet
        visible={decision.asking === 'override'}
        title="Override exceptions"
        message={[...(item.exceptions ?? []), 'Your reason stays on the approval trail.'].join('\n\n')}
        confirmLabel={item.onHold ? 'Override and lift the hold' : 'Override and approve'}
        loading={decision.running === 'override'}
        onConfirm={decision.override}
        onClose={decision.dismiss}
      />
      <ReasonSheet
        visible={decision.asking === 'reject'}
        title="Reject"
        message="It goes back to its author, who can fix it and submit it again. Say what should change."
        confirmLabel="Reject and send back"
        danger
        loading={decision.running === 'reject'}
        onConfirm={decision.reject}
        onClose={decision.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  blocked: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pair: { flexDirection: 'row', gap: space.sm },
  share: { flex: 2 },
  main: { flex: 3 },
});
