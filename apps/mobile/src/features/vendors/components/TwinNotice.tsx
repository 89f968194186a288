import { useDeferredValue } from 'react';
import { Button, Notice } from '@/components';
import { useVendorTwinsQuery } from '@/data/endpoints/vendors';
import { openRecord } from '@/navigation';

interface Props {
  name: string;
  email?: string;
  except?: string;
  /** Takes the place of opening the twin. */
  onChoose?: (name: string) => void;
}

/** Warns, while a vendor is being typed in, of those on file that may be the same. */
export function TwinNotice({ name, email, except, onChoose }: Props) {
  const typed = useDeferredValue(name.trim());
  const isTelling = typed.length >= 3;
  const { data } = useVendorTwinsQuery({ name: typed, email: email || undefined, except }, { skip: !isTelling });
  if (!isTelling || !data?.items.length) return null;
  return (
    <Notice
      tone="waiting"
      message="This may be a vendor that you already have. With both on file, one invoice could be paid twice."
    >
      {data.items.map((twin) => (
        <Button
          key={twin.id}
          label={`${onChoose ? 'Find' : 'Open'} ${twin.name}`}
          variant="outlined"
          size="small"
          onPress={() => (onChoose ? onChoose(twin.name) : openRecord('vendor', twin.id))}
        />
      ))}
    </Notice>
  );
}
