import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { toast } from '@/components';
import { showFailure } from '@/data';
import { useDeleteExpenseMutation, useExpenseQuery } from '@/data/endpoints/expenses';
import { goBack } from '@/navigation';

export function useExpense() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useExpenseQuery(id);
  const [deleteExpense, { isLoading: deleting }] = useDeleteExpenseMutation();
  const [askingDelete, setAskingDelete] = useState(false);
  const remove = async () => {
    const { error } = await deleteExpense(id);
    setAskingDelete(false);
    if (error) return showFailure(error);
    toast.success('Expense deleted');
    goBack();
  };
  return {
    query,
    edit: () => router.push({ pathname: '/expense/edit', params: { id } }),
    askingDelete,
    setAskingDelete,
    deleting,
    remove,
  };
}
