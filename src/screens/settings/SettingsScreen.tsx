import { TabHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { AboutCard } from './AboutCard';
import { AppearanceCard } from './AppearanceCard';
import { DataCard } from './DataCard';
import { DefaultsCard } from './DefaultsCard';
import { PermissionsCard } from './PermissionsCard';
import { ProCard } from './ProCard';

export function SettingsScreen() {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScreenScrollView>
        <ProCard />
        <DefaultsCard />
        <AppearanceCard />
        <PermissionsCard />
        <DataCard />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
