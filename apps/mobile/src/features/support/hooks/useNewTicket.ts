import { zodResolver } from '@hookform/resolvers/zod';
import { ticketBody, type TicketBody } from '@payables/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, useKeptForm } from '@/data';
import { useOpenTicketMutation } from '@/data/endpoints/tickets';
import { useLeaving } from '@/navigation/useLeaving';

export function useNewTicket() {
  const [openTicket, { isLoading }] = useOpenTicketMutation();
  const { left, leave } = useLeaving();
  const form = useForm<TicketBody>({
    resolver: zodResolver(ticketBody),
    defaultValues: { subject: '', body: '', attachmentId: null },
  });
  const [awaitsScreenshot, setAwaitsScreenshot] = useState(false);
  const unsaved = form.formState.isDirty && !left;
  useKeptForm(form, { pathname: '/ticket/new', title: 'New ticket', unsaved });

  const send = form.handleSubmit(async (values) => {
    if (awaitsScreenshot) return flash.error('The screenshot has not gone up yet.');
    const { error } = await openTicket(values);
    if (error) return showFailure(error, form.setError);
    flash.success('Ticket sent');
    leave();
  });

  return { control: form.control, unsaved, sending: isLoading, send, setAwaitsScreenshot };
}
