import { zodResolver } from '@hookform/resolvers/zod';
import { ticketBody, type TicketBody } from '@payables/domain';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from '@/components';
import { showFailure, useKeptForm } from '@/data';
import { useOpenTicketMutation } from '@/data/endpoints/tickets';
import { goBack } from '@/navigation';

export function useNewTicket() {
  const [openTicket, { isLoading, isSuccess }] = useOpenTicketMutation();
  const form = useForm<TicketBody>({
    resolver: zodResolver(ticketBody),
    defaultValues: { subject: '', body: '', attachmentId: null },
  });
  const unsaved = form.formState.isDirty && !isSuccess;
  useKeptForm(form, { pathname: '/ticket/new', title: 'New ticket', unsaved });

  // Leaves only after a render without the guard on unsaved changes.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  const send = form.handleSubmit(async (values) => {
    const { error } = await openTicket(values);
    if (error) showFailure(error, form.setError);
    else toast.success('Ticket sent');
  });

  return { control: form.control, unsaved, sending: isLoading, send };
}
