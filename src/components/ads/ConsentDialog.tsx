import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../theme/metrics';
import type { TrackingStatus } from '../../types/models';
import { CompanionDrawing } from '../companion/CompanionDrawing';
import { AppText, Heading } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Column } from '../shared/Flex';

/** Anything but Allow, including Android's back button, counts as a refusal. */
export function ConsentDialog({ onAnswer }: { onAnswer(status: TrackingStatus): void }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer('denied')}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Card style={styles.dialog}>
          <Column gap="xs" style={styles.introduction}>
            <CompanionDrawing mood="idle" size={88} />
            <Heading variant="section" align="center">
              Allow personalised ads?
            </Heading>
            <AppText variant="small" color="secondaryText" align="center">
              Boond can choose its ads from how you use the app. Everything works the same either
              way, and you can change this in Settings.
            </AppText>
          </Column>
          <Button variant="secondary" label="Allow" onPress={() => onAnswer('granted')} />
          <Button variant="secondary" label="Decline" onPress={() => onAnswer('denied')} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    marginVertical: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
  },
  introduction: { alignItems: 'center' },
});
