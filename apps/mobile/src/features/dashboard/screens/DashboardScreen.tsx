import { can } from '@payables/domain';
import { useMe } from '@/data';
import { AlertsBell } from '@/features/alerts';
import { EmployeeHome } from './EmployeeHome';
import { PayablesHome } from './PayablesHome';

export function DashboardScreen() {
  const { user } = useMe();
  const Home = can(user.role, 'books') ? PayablesHome : EmployeeHome;
  return <Home title={`Hi, ${user.name.split(' ')[0]}`} actions={<AlertsBell />} />;
}
