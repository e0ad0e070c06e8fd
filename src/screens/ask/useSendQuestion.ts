import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../state/AppContext';

/** `onStored` runs once the question is safely in the thread. */
export function useSendQuestion(onStored?: (question: string) => void) {
  const { chat } = useStores();
  const [sendQuestion] = useAsyncAction(async (question: string) => {
    if (question === '' || chat.getState().isAnswering) return;
    await chat.getState().sendQuestion(question);
    onStored?.(question);
  }, 'Couldn’t send your question. Please try again.');
  return sendQuestion;
}
