import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/shared/Button';
import { StackHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayout } from '../../hooks/useLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { useCalculator, useServices } from '../../state/AppContext';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { ShareCard } from './ShareCard';

const IMAGE_SIZE = { width: 1080, height: 1350 };
const MAX_PREVIEW_WIDTH = 440;

export function ShareScreen({ navigation }: StackScreenProps<'Share'>) {
  const styles = useStyles();
  const { files } = useServices();
  const inputs = useCalculator((state) => state.inputs);
  // A multiple of 4 gives the 4:5 card a whole height, so the capture has no blank edge.
  const width = Math.floor(Math.min(MAX_PREVIEW_WIDTH, useLayout().contentWidth) / 4) * 4;
  const cardRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const [shareCard, isSharing] = useAsyncAction(async () => {
    if (!cardRef.current) return;
    const uri = await files.captureImage(cardRef.current, IMAGE_SIZE);
    if (navigation.isFocused()) await files.shareImage(uri, 'Boond-plan.png');
  }, 'Couldn’t share the card. Please try again.');

  return (
    <Screen
      header={<StackHeader title="Share" />}
      footer={
        <Button
          label="Share card"
          icon="share-social-outline"
          isDisabled={!isLaidOut}
          isBusy={isSharing}
          onPress={shareCard}
        />
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.roundedFrame}>
          <View
            ref={cardRef}
            testID="share-card"
            collapsable={false}
            onLayout={() => setIsLaidOut(true)}
          >
            <ShareCard inputs={inputs} width={width} />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ raisedShadow }) => ({
  content: { alignItems: 'center', justifyContent: 'center' },
  roundedFrame: { borderRadius: RADII.sheet, overflow: 'hidden', boxShadow: raisedShadow },
}));
