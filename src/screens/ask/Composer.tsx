import { TextInput } from 'react-native';
import { useInputTheme } from '../../components/fields/useInputTheme';
import { Caption } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/Button';
import { Column, Row } from '../../components/shared/Flex';
import { useLayout } from '../../hooks/useLayout';
import { MAX_QUESTION_LENGTH } from '../../lib/assistant/buildPrompt';
import { useChat } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FONT_FAMILIES } from '../../theme/typography';
import { useSendQuestion } from './useSendQuestion';

const COUNTER_THRESHOLD = MAX_QUESTION_LENGTH - 50;

export function Composer() {
  const styles = useStyles();
  const inputTheme = useInputTheme();
  const { sideMargin, isStacked } = useLayout();
  const isAnswering = useChat((state) => state.isAnswering);
  const text = useChat((state) => state.draftText);
  const setText = useChat((state) => state.setDraftText);
  const typedQuestion = text.trim();

  const sendQuestion = useSendQuestion();

  return (
    <Column gap="xxs" style={[styles.composer, { marginHorizontal: sideMargin }]}>
      <Row gap="xs" style={styles.box}>
        <TextInput
          {...inputTheme}
          multiline
          accessibilityLabel="Your question"
          placeholder={isStacked ? 'Ask Boond' : 'Ask about your plans'}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => sendQuestion(typedQuestion)}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          label="Send"
          icon="arrow-up"
          isDisabled={typedQuestion === '' || isAnswering}
          onPress={() => sendQuestion(typedQuestion)}
          style={styles.sendButton}
        />
      </Row>
      {text.length >= COUNTER_THRESHOLD && (
        <Caption isFigure align="right">
          {text.length} of {MAX_QUESTION_LENGTH} characters
        </Caption>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  box: {
    padding: SPACING.xxs,
    paddingLeft: SPACING.md,
    borderRadius: 27,
    borderWidth: 1,
    borderColor: colors.summaryOutline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
    color: colors.bodyText,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  sendButton: { alignSelf: 'flex-end' },
}));
