import type { Vendor } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, Copy, Loaded, PickBox, Row, SearchBox, Sheet, type FormField } from '@/components';
import { useVendorQuery } from '@/data/endpoints/vendors';
import { usePalette } from '@/theme';
import { useVendorChoice } from '../hooks/useVendorChoice';
import { describeTerms } from '../vendorForm';
import { TwinNotice } from './TwinNotice';

interface Extras {
  label?: string;
  /** The currency of a vendor added here; the company's if left out. */
  currency?: string | null;
  disabled?: boolean;
  onPicked?: (vendor: Vendor) => void;
}

/** Keeps a vendor's id in the form. A vendor that is not on file can be added without leaving it. */
export function VendorField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label = 'Vendor',
  currency,
  onPicked,
  ...box
}: Omit<FormField<Values, Output>, 'label'> & Extras) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Vendor>();
  const { currentData: stored } = useVendorQuery(value, { skip: !value });
  const chosen = [stored, picked].find((vendor) => vendor?.id === value);
  const pick = (vendor: Vendor) => {
    setPicked(vendor);
    onChange(vendor.id);
    onPicked?.(vendor);
    setOpen(false);
  };
  return (
    <>
      <PickBox
        {...box}
        label={label}
        text={chosen?.name}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && <VendorSheet chosenId={value} currency={currency} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}

interface SheetProps extends Pick<Extras, 'currency'> {
  chosenId?: string | null;
  onPick: (vendor: Vendor) => void;
  onClose: () => void;
}

function VendorSheet({ chosenId, onClose, ...options }: SheetProps) {
  const { accent } = usePalette();
  const { search, setSearch, query, vendors, newName, adding, add } = useVendorChoice(options);
  return (
    <Sheet
      visible
      title="Choose a vendor"
      onClose={onClose}
      header={<SearchBox label="Search or add a vendor" value={search} onChange={setSearch} />}
    >
      {!!newName && vendors.length === 0 && <TwinNotice name={newName} onChoose={setSearch} />}
      {!!newName && <Button label={`Add “${newName}”`} icon={Plus} variant="outlined" loading={adding} onPress={add} />}
      <Loaded query={query}>
        {() =>
          vendors.length === 0 ? (
            <Copy muted center>
              {search ? 'No active vendor has this name.' : 'No vendors yet. Type a name to add the first.'}
            </Copy>
          ) : (
            <Card variant="rows">
              {vendors.map((vendor) => (
                <Row
                  key={vendor.id}
                  title={vendor.name}
                  note={`${vendor.currency} · ${describeTerms(vendor.terms)}`}
                  right={vendor.id === chosenId ? <Check size={20} color={accent} /> : <View />}
                  onPress={() => options.onPick(vendor)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
      {query.hasNextPage && (
        <Button label="Show more" variant="text" loading={query.isFetching} onPress={query.fetchNextPage} />
      )}
    </Sheet>
  );
}
