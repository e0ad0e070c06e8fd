import { Caption } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/Button';
import { StackHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { summarizeTrackedSip } from '../../lib/calculations/trackedSip';
import { ESTIMATES_NOTE } from '../../lib/format/plan';
import type { StackScreenProps } from '../../navigation/routes';
import { useCurrentDate, useSips } from '../../state/AppContext';
import { HorizonNotice } from './HorizonNotice';
import { OutlookCard } from './OutlookCard';
import { SipActions } from './SipActions';
import { TermsCard } from './TermsCard';
import { ValueCard } from './ValueCard';

export function SipDetailScreen({ navigation, route }: StackScreenProps<'SipDetail'>) {
  const currentDate = useCurrentDate();
  const { sipId } = route.params;
  const sip = useSips((state) => state.rows.find(({ id }) => id === sipId));
  // The screen stays mounted for its exit transition after the SIP is deleted.
  if (!sip) return null;
  const summary = summarizeTrackedSip(sip, currentDate);

  return (
    <Screen
      header={
        <StackHeader
          title={sip.name}
          action={
            <IconButton
              label="Edit SIP"
              icon="create-outline"
              onPress={() => navigation.navigate('SipForm', { sipId })}
            />
          }
        />
      }
    >
      <ScreenScrollView>
        <ValueCard sip={sip} summary={summary} />
        {summary.isPastHorizon && <HorizonNotice sip={sip} summary={summary} />}
        <OutlookCard sip={sip} summary={summary} />
        <TermsCard sip={sip} summary={summary} />
        <SipActions sip={sip} />
        <Caption align="center">{ESTIMATES_NOTE}</Caption>
      </ScreenScrollView>
    </Screen>
  );
}
