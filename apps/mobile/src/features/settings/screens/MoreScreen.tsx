import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';
import { Card, Copy, PageFrame, Row, Section } from '@/components';
import { SignOutButton } from '@/features/outbox';
import { useMoreMenu } from '../hooks/useMoreMenu';

export function MoreScreen() {
  const { name, standing, groups } = useMoreMenu();
  return (
    <PageFrame title="More" nav="tab">
      <View>
        <Copy variant="strong">{name}</Copy>
        <Copy variant="small" muted>
          {standing}
        </Copy>
      </View>
      {groups.map((group, index) => (
        <Section key={index} title={group.title}>
          <Card variant="rows">
            {group.entries.map(({ title, note, icon, href }) => (
              <Row key={title} title={title} note={note} icon={icon} onPress={() => router.push(href)} />
            ))}
          </Card>
        </Section>
      ))}
      <SignOutButton label="Sign out" icon={LogOut} variant="outlined" />
    </PageFrame>
  );
}
