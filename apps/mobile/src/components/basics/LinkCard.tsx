import type { OneTimeLink } from '@payables/domain';
import CopyIcon from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { formatDateTime } from '@/format';
import { copyText } from '@/platform/clipboard';
import { flash } from '@/platform/notices';
import { canShareText, shareText } from '@/platform/shareText';
import { Input } from '../fields/Input';
import { Button } from './Button';
import { Card } from './Card';
import { Copy } from './Copy';

interface Props {
  label: string;
  recipient: string;
  link: Pick<OneTimeLink, 'url' | 'expiresAt'>;
  /** It can be opened more than once. */
  reusable?: boolean;
  children?: ReactNode;
}

/** A private link, to be passed on by hand. */
export function LinkCard({ label, recipient, link, reusable, children }: Props) {
  const copy = async () => {
    if (await copyText(link.url)) flash.success('Link copied');
    else flash.error('The link could not be copied. Select it and copy it by hand.');
  };
  const share = () => shareText(link.url).catch(() => flash.error('Sharing did not open. Copy the link instead.'));
  return (
    <Card variant="form">
      <Copy>Send this link to {recipient}, and to nobody else.</Copy>
      <Input
        label={label}
        value={link.url}
        readOnly
        selectTextOnFocus
        hint={`It works${reusable ? '' : ' once,'} until ${formatDateTime(link.expiresAt)}.`}
      />
      {canShareText() && <Button label="Share link" icon={Share2} onPress={share} />}
      <Button label="Copy link" icon={CopyIcon} variant={canShareText() ? 'outlined' : 'filled'} onPress={copy} />
      {children}
    </Card>
  );
}
