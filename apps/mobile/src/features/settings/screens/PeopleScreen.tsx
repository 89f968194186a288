import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Button, Card, PageFrame, PagedList, Pill, Row, SearchBox } from '@/components';
import { forRole } from '../components/forRole';
import { OpenInvites } from '../components/OpenInvites';
import { usePeople } from '../hooks/usePeople';

function PeoplePage() {
  const { list, search, setSearch, invite } = usePeople();
  return (
    <PageFrame
      title="People"
      scroll={false}
      header={<SearchBox label="Search people" value={search} onChange={setSearch} />}
      footer={<Button label="Invite someone" icon={UserPlus} size="footer" onPress={invite} />}
    >
      <PagedList
        query={list}
        header={search ? null : <OpenInvites />}
        empty={{ icon: Users, title: 'Nobody matches', message: 'Try another name or email address.' }}
        renderItem={({ name, note, pill, open }) => (
          <Card variant="rows">
            <Row
              icon={UserRound}
              title={name}
              note={note}
              right={
                pill && (
                  <View>
                    <Pill {...pill} />
                  </View>
                )
              }
              onPress={open}
            />
          </Card>
        )}
      />
    </PageFrame>
  );
}

export const PeopleScreen = forRole('treasury', PeoplePage);
