import { StyleSheet, View } from 'react-native';
import { Card, Copy, Disc, PageFrame, Section } from '@/components';
import { space } from '@/theme';
import { MODULES } from '../catalogue';

const releases = [...new Set(MODULES.map(({ releasedIn }) => releasedIn))];

export function WhatsNewScreen() {
  return (
    <PageFrame title="What’s new">
      {releases.map((release) => (
        <Section key={release} title={`Version ${release}`}>
          {MODULES.filter(({ releasedIn }) => releasedIn === release).map(({ key, title, notes, icon }) => (
            <Card key={key} style={styles.entry}>
              <Disc icon={icon} tone="good" />
              <View style={styles.words}>
                <Copy variant="strong">{title}</Copy>
                <Copy variant="small" muted>
                  {notes}
                </Copy>
              </View>
            </Card>
          ))}
        </Section>
      ))}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ entry: { flexDirection: 'row' }, words: { flex: 1, gap: space.xs } });
