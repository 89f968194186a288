import { Button, Card, PageFrame } from '@/components';
import { CompanyFields } from '../components/CompanyFields';
import { useCompanyDetails } from '../hooks/useCompanyDetails';

export function CompanyDetailsScreen() {
  const { control, busy, save } = useCompanyDetails();
  return (
    <PageFrame title="Company details" footer={<Button label="Save" loading={busy} onPress={save} />}>
      <Card variant="form">
        <CompanyFields control={control} />
      </Card>
    </PageFrame>
  );
}
