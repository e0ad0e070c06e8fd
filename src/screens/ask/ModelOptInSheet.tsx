import { useState } from 'react';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { Paragraph } from '../../components/sheets/Paragraph';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useModel } from '../../state/AppContext';

const AGE_LABEL = 'I am 18 or over';

export function ModelOptInSheet() {
  const { setOptedIn } = useModel();
  const { closeSheet } = useSheetControls();
  const [isAdult, setIsAdult] = useState(false);
  const [acceptTerms, isSaving] = useAsyncAction(async () => {
    await setOptedIn(true);
    closeSheet();
  }, 'Couldn’t turn on the model. Please try again.');

  return (
    <Sheet title="Use this phone’s AI model?">
      <Paragraph title="What stays here">
        Your questions, answers and plans never leave this phone.
      </Paragraph>
      <Paragraph title="What Google receives">
        The model runs through Google’s ML Kit, which sends Google diagnostics: device and app
        details, identifiers, timings, text sizes and error codes.
      </Paragraph>
      <Paragraph title="Your choice">
        Google’s terms allow it for adults only. You can turn it off in Settings at any time.
      </Paragraph>
      <SwitchRow accessibilityLabel={AGE_LABEL} isOn={isAdult} onChange={setIsAdult}>
        <AppText weight="semibold">{AGE_LABEL}</AppText>
      </SwitchRow>
      <Button label="Turn on" isDisabled={!isAdult} isBusy={isSaving} onPress={acceptTerms} />
    </Sheet>
  );
}
