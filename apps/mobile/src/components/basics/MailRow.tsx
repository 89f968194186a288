import type { MailState } from '@payables/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { formatDateTime } from '@/format';
import { Row } from './Row';

function describe({ state, to, problem, sentAt }: MailState) {
  if (state === 'sent')
    return { title: 'Emailed', note: `${to}\n${formatDateTime(sentAt ?? '')}`, tone: 'good' } as const;
  if (state === 'failed') return { title: 'Email failed', note: `${to}\n${problem}`, tone: 'bad' } as const;
  const note = problem ? `${to}\n${problem} It will be tried again.` : to;
  return { title: 'Sending…', note, tone: 'waiting' } as const;
}

/** How an email is getting on. */
export function MailRow({ mail, right }: { mail: MailState; right?: ReactNode }) {
  return <Row icon={Mail} {...describe(mail)} right={right} />;
}
