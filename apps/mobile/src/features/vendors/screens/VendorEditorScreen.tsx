import { type Vendor } from '@payables/domain';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  LeaveGuard,
  Loaded,
  NumberField,
  PageFrame,
  PickField,
  Section,
  SwitchField,
  TextField,
} from '@/components';
import { currencyChoices } from '@/format';
import { countries } from '@/features/company';
import { useSettled } from '@/data';
import { useVendorQuery } from '@/data/endpoints/vendors';
import { space } from '@/theme';
import { BankChangeNotice } from '../components/BankChangeNotice';
import { BankSection } from '../components/BankSection';
import { TwinNotice } from '../components/TwinNotice';
import { VendorRecords } from '../components/VendorRecords';
import { useVendorEditor } from '../hooks/useVendorEditor';

export function VendorEditorScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useVendorQuery(id, { skip: !id });
  const settled = useSettled(query);
  if (!id || (settled && query.currentData)) return <VendorEditor key={id} vendor={query.currentData} />;
  return (
    <PageFrame title="Vendor" nav="close">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </PageFrame>
  );
}

function VendorEditor({ vendor }: { vendor?: Vendor }) {
  const { control, typed, unsaved, save, saving } = useVendorEditor(vendor);
  return (
    <PageFrame
      title={vendor?.name ?? 'New vendor'}
      nav="close"
      footer={<Button label="Save vendor" size="footer" loading={saving} onPress={save} />}
    >
      {vendor && <BankChangeNotice vendor={vendor} />}
      {vendor && <VendorRecords vendor={vendor} />}
      <Card variant="form">
        <TextField control={control} name="name" label="Name" autoCapitalize="words" />
        {typed && <TwinNotice {...typed} except={vendor?.id} />}
        <TextField
          control={control}
          name="email"
          label="Email (optional)"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="town" label="Town (optional)" autoCapitalize="words" />
        <PickField control={control} name="country" label="Country (optional)" options={countries} />
        <PickField control={control} name="currency" label="Currency" options={currencyChoices} />
        {vendor && (
          <SwitchField control={control} name="active" label="Active" hint="Only active vendors can get new POs." />
        )}
      </Card>
      <Section title="Payment terms">
        <Card variant="form">
          <NumberField
            control={control}
            name="terms.netDays"
            label="Days to pay"
            hint="Sets the due date where an invoice shows none."
            keyboardType="number-pad"
          />
          <View style={styles.pair}>
            <NumberField control={control} name="terms.discountPercent" label="Discount %" style={styles.half} />
            <NumberField
              control={control}
              name="terms.discountDays"
              label="Within days"
              keyboardType="number-pad"
              style={styles.half}
            />
          </View>
        </Card>
      </Section>
      <BankSection vendor={vendor} control={control} />
      <LeaveGuard when={unsaved} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.md }, half: { flex: 1 } });
