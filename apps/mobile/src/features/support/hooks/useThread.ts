import { zodResolver } from '@hookform/resolvers/zod';
import { ticketReplyBody, type TicketReplyBody } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useReplyToTicketMutation, useResolveTicketMutation, useTicketQuery } from '@/data/endpoints/tickets';
import { deskPolling } from './useTickets';

export function useThread(id: string) {
  const { isOperator } = useMe().user;
  const query = useTicketQuery(id, deskPolling(isOperator));
  const [replyToTicket, { isLoading: sending }] = useReplyToTicketMutation();
  const [resolveTicket, { isLoading: resolving }] = useResolveTicketMutation();
  const form = useForm<TicketReplyBody>({ resolver: zodResolver(ticketReplyBody), defaultValues: { body: '' } });

  const send = form.handleSubmit(async ({ body }) => {
    const { error } = await replyToTicket({ id, body });
    if (error) showFailure(error, form.setError);
    else form.reset();
  });

  const resolve = async () => {
    const { error } = await resolveTicket(id);
    if (error) showFailure(error);
    else flash.success('Ticket resolved');
  };

  return {
    isOperator,
    query,
    control: form.control,
    unsent: form.formState.isDirty,
    sending,
    send,
    resolving,
    resolve,
  };
}
