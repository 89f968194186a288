import Plus from 'lucide-react-native/icons/plus';

import { Button, Notice } from '@/components';
import { showFailure } from '@/data';
import { useCreateVendorMutation } from '@/data/endpoints/vendors';

interface Props {
  name: string;
  currency: string;
  onCreated: (vendorId: string) => void;
}

/** Reading never creates a vendor by itself; this lets a person do it in one tap. */
export function NewVendorOffer({ name, currency, onCreated }: Props) {
  const [createVendor, { isLoading }] = useCreateVendorMutation();
  const create = () =>
    createVendor({ name, currency })
      .unwrap()
      .then(({ id }) => onCreated(id), showFailure);
  return (
    <Notice title={name} message="This name is on the document, but not among your vendors.">
      <Button label="Add as vendor" icon={Plus} variant="outlined" size="small" loading={isLoading} onPress={create} />
    </Notice>
  );
}
