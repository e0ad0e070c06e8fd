import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Heading } from '../src/components/shared/AppText';
import { Button, IconButton } from '../src/components/shared/Button';
import { Card } from '../src/components/shared/Card';
import { Row } from '../src/components/shared/Flex';
import { TabHeader } from '../src/components/shared/Headers';
import { Screen } from '../src/components/shared/Screen';
import { useContentStyle } from '../src/components/shared/ScreenScrollView';
import { type Scenario, SCENARIO_OPTIONS } from './scenario';

interface ScenarioMenuProps {
  initialScenario: Scenario;
  onSelect(key: string, option: string): void;
  onRelaunch(): void;
  onClose(): void;
}

export function ScenarioMenu({
  initialScenario,
  onSelect,
  onRelaunch,
  onClose,
}: ScenarioMenuProps) {
  const [selection, setSelection] = useState<Record<string, string>>({ ...initialScenario });
  const contentStyle = useContentStyle();

  return (
    <Modal onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen
          header={
            <TabHeader
              title="Scenarios"
              subtitle="Relaunch to apply data, database or ad"
              action={<IconButton label="Close" icon="close" onPress={onClose} />}
            />
          }
          footer={<Button label="Relaunch the app" onPress={onRelaunch} />}
        >
          <ScrollView contentContainerStyle={contentStyle}>
            {Object.entries(SCENARIO_OPTIONS).map(([key, options]) => (
              <Card key={key}>
                <Heading>{key}</Heading>
                <Row wrap gap="xs">
                  {options.map((option) => (
                    <Button
                      key={option}
                      label={option}
                      variant={selection[key] === option ? 'primary' : 'secondary'}
                      onPress={() => {
                        setSelection({ ...selection, [key]: option });
                        onSelect(key, option);
                      }}
                    />
                  ))}
                </Row>
              </Card>
            ))}
          </ScrollView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
