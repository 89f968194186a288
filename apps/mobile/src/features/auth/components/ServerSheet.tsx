import { Button, Sheet, TextField } from '@/components';
import { useServerChoice } from '../hooks/useServerChoice';

interface Props {
  address: string;
  onChosen: (address: string) => void;
  onClose: () => void;
}

export function ServerSheet({ address, onChosen, onClose }: Props) {
  const { control, connect, connecting } = useServerChoice(address, onChosen);
  return (
    <Sheet
      visible
      title="Your company's server"
      onClose={onClose}
      footer={<Button label="Connect" loading={connecting} onPress={connect} />}
    >
      <TextField
        control={control}
        name="address"
        label="Server address"
        hint="Your admin has this address. It is also the start of your invite link."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => connect()}
      />
    </Sheet>
  );
}
