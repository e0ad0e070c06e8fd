import appConfig from '../../../app.json';
import { ListCard } from '../../components/shared/Card';
import { ActionRow, InfoRow } from '../../components/shared/ListRow';
import { Paragraph } from '../../components/sheets/Paragraph';
import { PrivacySheet } from '../../components/sheets/PrivacySheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { ESTIMATES_NOTE } from '../../lib/format/plan';

function DisclaimerSheet() {
  return (
    <Sheet title="Disclaimer">
      <Paragraph title={ESTIMATES_NOTE}>
        Boond works out what a steady return would give. Real returns vary and can be negative.
        Mutual funds are subject to market risks, so read the scheme documents before you invest.
      </Paragraph>
      <Paragraph title="Boond only calculates and records">
        It doesn’t sell or recommend funds, or move money. For advice, ask a SEBI-registered
        investment adviser.
      </Paragraph>
    </Sheet>
  );
}

export function AboutCard() {
  const openSheet = useOpenSheet();
  return (
    <ListCard title="About">
      <InfoRow
        icon="water-outline"
        title="Boond: SIP Planner"
        subtitle={`Version ${appConfig.expo.version}`}
      />
      <ActionRow
        icon="lock-closed-outline"
        title="Privacy"
        onPress={() => openSheet(<PrivacySheet />)}
      />
      <ActionRow
        icon="document-text-outline"
        title="Disclaimer"
        onPress={() => openSheet(<DisclaimerSheet />)}
      />
    </ListCard>
  );
}
