import { can } from '@payables/domain';
import CopyIcon from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { Button, Card, Copy, Loaded, Notice, Section, flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useIntakeAddressQuery, useReplaceIntakeAddressMutation } from '@/data/endpoints/intake';
import { copyText } from '@/platform/clipboard';

/** Where vendors mail their invoices. */
export function MailAddress() {
  return (
    <Section small title="By mail">
      <Loaded query={useIntakeAddressQuery()}>
        {({ address }) =>
          address ? (
            <Address address={address} />
          ) : (
            <Copy variant="small" muted>
              This server reads no mailbox yet. Ask whoever runs it to connect one, and your company gets an address to
              send invoices to.
            </Copy>
          )
        }
      </Loaded>
    </Section>
  );
}

function Address({ address }: { address: string }) {
  const mayReplace = can(useMe().user.role, 'administer');
  const [replaceAddress, { isLoading }] = useReplaceIntakeAddressMutation();
  const [asking, setAsking] = useState(false);
  const copy = async () => {
    if (await copyText(address)) flash.success('Address copied');
    else flash.error('The address could not be copied. Select it and copy it by hand.');
  };
  const replace = () =>
    replaceAddress()
      .unwrap()
      .then(() => setAsking(false), showFailure);
  return (
    <Card>
      <Copy variant="smallStrong" selectable>
        {address}
      </Copy>
      <Copy variant="small" muted>
        Give this address to vendors, or forward their mail to it. Each attached invoice becomes a draft here.
      </Copy>
      <Button label="Copy address" icon={CopyIcon} variant="outlined" size="small" onPress={copy} />
      {mayReplace && !asking && (
        <Button label="Replace the address" variant="text" size="small" onPress={() => setAsking(true)} />
      )}
      {asking && (
        <Notice tone="waiting" message="Mail to this address will no longer arrive, and its senders are not told.">
          <Button label="Replace it" variant="danger" size="small" loading={isLoading} onPress={replace} />
          <Button label="Keep it" variant="text" size="small" onPress={() => setAsking(false)} />
        </Notice>
      )}
    </Card>
  );
}
