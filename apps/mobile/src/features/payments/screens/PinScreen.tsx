import { Loaded, Page } from '@/components';
import { usePinStateQuery } from '@/data/endpoints/payments';
import { goBack } from '@/navigation';
import { PinForm } from '../components/PinForm';

export function PinScreen() {
  const query = usePinStateQuery();
  return (
    <Page title="Payment PIN">
      <Loaded query={query}>{({ isSet }) => <PinForm isSet={isSet} onSaved={goBack} />}</Loaded>
    </Page>
  );
}
