import { useState } from 'react';
import { Button, ConfirmSheet, flash } from '@/components';
import { showFailure } from '@/data';
import { useDeleteExpenseMutation } from '@/data/endpoints/expenses';
import { goBack } from '@/navigation';

export function DeleteExpense({ id }: { id: string }) {
  const [asking, setAsking] = useState(false);
  const [remove, { isLoading }] = useDeleteExpenseMutation();
  async function confirm() {
    const { error } = await remove(id);
    if (error) return showFailure(error);
    setAsking(false);
    flash.success('Draft deleted');
    goBack();
  }
  return (
    <>
      <Button label="Delete draft" variant="danger" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title="Delete this draft?"
        message="Its receipts stay in your gallery."
        confirmLabel="Delete"
        danger
        loading={isLoading}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
