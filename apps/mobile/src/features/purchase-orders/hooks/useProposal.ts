import { flash } from '@/components';
import { showFailure } from '@/data';
import { useAnswerProposalMutation } from '@/data/endpoints/orders';
import { formatFullDate } from '@/format';

export function useProposal(id: string) {
  const [send, { isLoading, originalArgs }] = useAnswerProposalMutation();
  const answer = async (date: string, accept: boolean) => {
    const { data, error } = await send({ id, date, accept });
    if (!data) return showFailure(error);
    flash.success(`Delivery ${accept ? 'moved to' : 'stays on'} ${formatFullDate(data.deliveryDate)}`);
  };
  return { running: isLoading && (originalArgs?.accept ? 'accept' : 'keep'), answer };
}
