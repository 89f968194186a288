import { View } from 'react-native';
import { Card, PageFrame, Pill, Row } from '@/components';
import { useModules } from '../hooks/useModules';

export function ModulesScreen() {
  const { modules, isNew, open } = useModules();
  return (
    <PageFrame title="Modules">
      <Card variant="rows">
        {modules.map((module) => (
          <Row
            key={module.key}
            title={module.title}
            note={`Since version ${module.releasedIn}`}
            icon={module.icon}
            right={
              isNew(module) ? (
                <View>
                  <Pill label="New" tone="good" />
                </View>
              ) : undefined
            }
            onPress={() => open(module)}
          />
        ))}
      </Card>
    </PageFrame>
  );
}
