import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/shared/Button';
import { useLayout } from '../../hooks/useLayout';
import { getSuggestedPrompts } from '../../lib/assistant/suggestedPrompts';
import { useCalculator, usePlans, useSips } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import { useSendQuestion } from './useSendQuestion';

export function SuggestedPrompts() {
  const sendQuestion = useSendQuestion();
  const { sideMargin } = useLayout();
  const currentInputs = useCalculator((state) => state.settledInputs);
  const savedPlans = usePlans((state) => state.rows);
  const trackedSips = useSips((state) => state.rows);
  const prompts = useMemo(
    () => getSuggestedPrompts({ currentInputs, savedPlans, trackedSips }),
    [currentInputs, savedPlans, trackedSips],
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={{ gap: SPACING.xs, paddingHorizontal: sideMargin }}
    >
      {prompts.map((prompt) => (
        <Chip key={prompt} label={prompt} onPress={() => sendQuestion(prompt)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.xs },
});
