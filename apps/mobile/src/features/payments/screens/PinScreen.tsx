import { Loaded, PageFrame } from '@/components';
import { usePinStateQuery } from '@/data/endpoints/payments';
import { goBack } from '@/navigation';
import { PinForm } from '../components/PinForm';

export function PinScreen() {
  const query = usePinStateQuery();
  return (
    <PageFrame title="Payment PIN">
      <Loaded query={query}>{({ isSet }) => <PinForm isSet={isSet} onSaved={goBack} />}</Loaded>
    </PageFrame>
  );
}
