import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Companion } from '../../components/companion/Companion';
import { CompanionDrawing } from '../../components/companion/CompanionDrawing';
import { AppText, Caption } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { Row } from '../../components/shared/Flex';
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

function AssistantBubble({ avatar, children }: { avatar: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row gap="xxs" style={styles.assistantRow}>
      {avatar && <View aria-hidden>{avatar}</View>}
      <Card style={styles.assistantBubble}>{children}</Card>
    </Row>
  );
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
    <AssistantBubble avatar={!isCompact && <CompanionDrawing mood="idle" size={AVATAR_SIZE} />}>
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

/** Follows a question that has no answer yet: the companion thinking, or Retry. */
export function PendingAnswer() {
  const isUnanswered = useChat((state) => state.messages.at(-1)?.role === 'user');
  const isAnswering = useChat((state) => state.isAnswering);
  const answerLastQuestion = useChat((state) => state.answerLastQuestion);
  useAnnouncement(isUnanswered && !isAnswering ? FAILURE_MESSAGE : null);
  if (!isUnanswered) return null;

  if (isAnswering) {
    return (
      <AssistantBubble avatar={<Companion mood="thinking" size={AVATAR_SIZE} />}>
        <AppText color="secondaryText">Thinking…</AppText>
      </AssistantBubble>
    );
  }
  return (
    <AssistantBubble avatar={<Companion mood="sleeping" size={AVATAR_SIZE} />}>
      <AppText color="secondaryText">{FAILURE_MESSAGE}</AppText>
      <Button variant="secondary" icon="refresh" label="Retry" onPress={answerLastQuestion} />
    </AssistantBubble>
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
  assistantRow: { alignItems: 'flex-end' },
  assistantBubble: {
    flexShrink: 1,
    gap: SPACING.xs,
    padding: 14,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
}));
