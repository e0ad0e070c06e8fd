import { useEffect, useState } from 'react';
import { DevSettings, Platform, View } from 'react-native';
import { App } from '../src/App';
import type { FakeServices } from './fakes/fakeServices';
import type { Scenario } from './scenario';
import { ScenarioMenu } from './ScenarioMenu';

const MENU_TOUCH_COUNT = 3;

/** The app, plus a scenario menu that draws nothing until it is opened. */
export function DevApp({ services, scenario }: { services: FakeServices; scenario: Scenario }) {
  const [launchCount, setLaunchCount] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'web') {
      DevSettings.addMenuItem('Scenarios', () => setIsMenuOpen(true));
      return;
    }
    const handleKey = ({ key }: KeyboardEvent) => key === 'F2' && setIsMenuOpen(true);
    document.addEventListener('keydown', handleKey);
    return () => document.removeEventListener('keydown', handleKey);
  }, []);

  function selectOption(key: string, option: string) {
    Object.assign(scenario, { [key]: option });
    if (key === 'entitlement' && scenario.entitlement !== 'neverResolves') {
      services.billing.emitEntitlement(scenario.entitlement);
    }
  }

  return (
    // Expo Go's own menu may not list custom items, so a three-finger tap opens the menu too.
    <View
      style={{ flex: 1 }}
      onTouchStart={({ nativeEvent }) =>
        nativeEvent.touches.length === MENU_TOUCH_COUNT && setIsMenuOpen(true)
      }
    >
      <App key={launchCount} services={services} />
      {isMenuOpen && (
        <ScenarioMenu
          initialScenario={scenario}
          onSelect={selectOption}
          onClose={() => setIsMenuOpen(false)}
          onRelaunch={() => {
            setIsMenuOpen(false);
            setLaunchCount(launchCount + 1);
          }}
        />
      )}
    </View>
  );
}
