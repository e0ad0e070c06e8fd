import { useNavigation } from '@react-navigation/native';
import { Button, IconButton } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { TabHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenList } from '../../components/shared/ScreenList';
import { useCapLabel } from '../../hooks/useCapLabel';
import { useCappedAction } from '../../hooks/usePaywall';
import { useSips } from '../../state/AppContext';
import { SipRow } from './SipRow';
import { TotalsCard } from './TotalsCard';

/** As many rows as a tablet shows below the totals. */
const INITIAL_ROW_COUNT = 5;

export function MySipsScreen() {
  const navigation = useNavigation();
  const sips = useSips((state) => state.rows);
  const capLabel = useCapLabel('trackedSips', sips.length);
  const addSip = useCappedAction('trackedSips', () => navigation.navigate('SipForm'));
  const hasSips = sips.length > 0;

  return (
    <Screen
      header={
        <TabHeader
          title="My SIPs"
          subtitle={capLabel}
          action={
            hasSips && (
              <IconButton variant="primary" label="Add a SIP" icon="add" onPress={addSip} />
            )
          }
        />
      }
    >
      <ScreenList
        data={sips}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item }) => <SipRow sip={item} />}
        ListHeaderComponent={hasSips ? <TotalsCard sips={sips} /> : null}
        ListEmptyComponent={
          <EmptyState
            title="Add your first real SIP to track it."
            message="See what you have put in and where it is heading. It all stays on this phone."
          >
            <Button label="Add a SIP" icon="add" onPress={addSip} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
