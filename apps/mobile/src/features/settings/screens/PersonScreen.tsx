import { useLocalSearchParams } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Empty, Loaded, PageFrame } from '@/components';
import { useMembersQuery } from '@/data/endpoints/company';
import { forRole } from '../components/forRole';
import { PersonEditor } from '../components/PersonEditor';

function PersonPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useMembersQuery();
  const person = members.data?.find((member) => member.id === id);
  if (person) return <PersonEditor key={person.id} person={person} />;
  return (
    <PageFrame title="Person">
      <Loaded query={members}>
        {() => (
          <Empty icon={UserRoundX} title="Not in your company" message="Go back and choose someone from the list." />
        )}
      </Loaded>
    </PageFrame>
  );
}

export const PersonScreen = forRole('administer', PersonPage);
