import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useContentStyle } from '../../components/shared/ScreenScrollView';
import { announceMessage } from '../../hooks/useAnnouncement';
import { useChat, useStores } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import type { ChatMessage } from '../../types/models';
import { MessageBubble, ThreadEnd } from './MessageBubble';
import { ModelNotice } from './ModelNotice';

function renderMessage({ item }: { item: ChatMessage }) {
  return <MessageBubble message={item} />;
}

/** The list is inverted, so it opens at the newest message and its header is at the bottom. */
export function Thread() {
  const { chat } = useStores();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const messages = useChat((state) => state.messages);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);

  useEffect(
    () =>
      chat.subscribe((state, previous) => {
        const message = state.messages.at(-1);
        if (!message || message === previous.messages.at(-1)) return;
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        if (message.role === 'assistant') announceMessage(message.text);
      }),
    [chat],
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={ThreadEnd}
      ListFooterComponent={ModelNotice}
      contentContainerStyle={[useContentStyle(), styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', paddingTop: 0, paddingBottom: SPACING.xs },
});
