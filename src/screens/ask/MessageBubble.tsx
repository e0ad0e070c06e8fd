import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Companion } from '../../components/companion/Companion';
import { AppText, Caption } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { TextWithAmounts } from '../../components/shared/TextWithAmounts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { ESTIMATES_NOTE } from '../../lib/format/plan';
import { useChat } from '../../state/AppContext';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { AnswerSource, ChatMessage } from '../../types/models';
import { ScenarioCard } from './ScenarioCard';

const AVATAR_SIZE = 44;
const TAIL_RADIUS = 4;
const FAILURE_MESSAGE = 'I couldn’t answer that just now.';

const SOURCE_LABELS: Record<AnswerSource, string> = {
  calculator: 'From the calculator',
  model: 'Worded by this phone’s AI model',
};

function AssistantBubble({ isIndented, children }: { isIndented: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <Card style={[styles.assistantBubble, isIndented && styles.indented]}>{children}</Card>;
}

export const MessageBubble = memo(function MessageBubble({ message }: { message: ChatMessage }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { role, text, scenarioInputs, answerSource } = message;

  if (role === 'user') {
    return (
      <View style={styles.userBubble}>
        <AppText color="onPrimary" accessibilityLabel={`You asked: ${text}`}>
          {text}
        </AppText>
      </View>
    );
  }
  return (
    <AssistantBubble isIndented={!isCompact}>
      {answerSource && (
        <Caption weight="semibold" color="primary">
          {SOURCE_LABELS[answerSource]}
        </Caption>
      )}
      <TextWithAmounts>{text}</TextWithAmounts>
      {scenarioInputs && <ScenarioCard inputs={scenarioInputs} />}
      <Caption>{ESTIMATES_NOTE}</Caption>
    </AssistantBubble>
  );
});

/** Ends the thread with the companion, and with its thinking or Retry if an answer is missing. */
export function ThreadEnd() {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isUnanswered = useChat((state) => state.messages.at(-1)?.role === 'user');
  const isAnswering = useChat((state) => state.isAnswering);
  const answerLastQuestion = useChat((state) => state.answerLastQuestion);
  const hasFailed = isUnanswered && !isAnswering;
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : null);

  return (
    <View style={!isUnanswered && styles.besideLastAnswer}>
      {isUnanswered && (
        <AssistantBubble isIndented>
          <AppText color="secondaryText">{hasFailed ? FAILURE_MESSAGE : 'Thinking…'}</AppText>
          {hasFailed && (
            <Button variant="secondary" icon="refresh" label="Retry" onPress={answerLastQuestion} />
          )}
        </AssistantBubble>
      )}
      {(isUnanswered || !isCompact) && (
        <View style={styles.avatar}>
          <Companion mood={isUnanswered ? 'thinking' : 'idle'} size={AVATAR_SIZE} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  indented: { marginLeft: AVATAR_SIZE + SPACING.xxs },
  // Cancels the list's gap.
  besideLastAnswer: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
  avatar: { position: 'absolute', bottom: 0 },
  assistantBubble: {
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    padding: 14,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
}));
