import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { TabHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLayout } from '../../hooks/useLayout';
import { logError } from '../../lib/logError';
import { useChat, useModel } from '../../state/AppContext';
import { Composer } from './Composer';
import { ModelNotice } from './ModelNotice';
import { SuggestedPrompts } from './SuggestedPrompts';
import { Thread } from './Thread';

function ClearChatButton() {
  const openSheet = useOpenSheet();
  const [clearChat] = useAsyncAction(
    useChat((state) => state.clearChat),
    'Couldn’t clear the chat. Please try again.',
  );
  const confirmation = (
    <ConfirmSheet
      title="Clear this chat?"
      message="Every question and answer here will be deleted. Your plans and SIPs stay."
      confirmLabel="Clear"
      cancelLabel="Keep it"
      onConfirm={clearChat}
    />
  );
  return (
    <IconButton
      variant="secondary"
      label="Clear chat"
      icon="trash-outline"
      onPress={() => openSheet(confirmation)}
    />
  );
}

function EmptyThread({ hasModel }: { hasModel: boolean }) {
  const { isCompact } = useLayout();
  return (
    // The screen's KeyboardAvoidingView has made room for the keyboard already.
    <ScreenScrollView enabled={false}>
      <ModelNotice />
      <EmptyState
        hasCompanion={hasModel || !isCompact}
        mood={hasModel ? 'idle' : 'sleeping'}
        title={hasModel ? 'What’s on your mind?' : 'Quick answers'}
        message={
          hasModel
            ? 'Ask about your plans and SIPs, or try a what-if such as “10k for 20 years”.'
            : 'The calculator can still work things out. Tap a question below, or type a what-if such as “10k for 20 years”.'
        }
      />
    </ScreenScrollView>
  );
}

export function AskScreen() {
  const { availability, refreshModel } = useModel();
  const hasMessages = useChat((state) => state.messages.length > 0);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isFocused && isAppActive) refreshModel().catch(logError);
  }, [isFocused, isAppActive, refreshModel]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen
        header={
          <TabHeader
            title="Ask Boond"
            subtitle="Answered on this phone"
            action={hasMessages && <ClearChatButton />}
          />
        }
      >
        {hasMessages ? (
          <Thread />
        ) : (
          <EmptyThread hasModel={availability === null || availability === 'available'} />
        )}
        <SuggestedPrompts />
        <Composer />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
