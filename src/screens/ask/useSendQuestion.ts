import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../state/AppContext';

export function useSendQuestion() {
  const { chat } = useStores();
  const [sendQuestion] = useAsyncAction(async (question: string) => {
    if (question === '' || chat.getState().isAnswering) return;
    await chat.getState().sendQuestion(question);
  }, 'Couldn’t send your question. Please try again.');
  return sendQuestion;
}
