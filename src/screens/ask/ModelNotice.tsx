import { Button } from '../../components/shared/Button';
import { Notice, type NoticeContent } from '../../components/shared/Notice';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { AssistantAvailability } from '../../services/assistant';
import { useModel } from '../../state/AppContext';
import { ModelOptInSheet } from './ModelOptInSheet';

const UNAVAILABLE_TITLE = 'The assistant is not available on this device';

const NOTICES: Record<Exclude<AssistantAvailability, 'available'>, NoticeContent> = {
  notEligible: {
    tone: 'neutral',
    icon: 'moon-outline',
    title: UNAVAILABLE_TITLE,
    message: 'It needs a built-in AI model. The calculators still work.',
  },
  notEnabled: {
    tone: 'neutral',
    icon: 'moon-outline',
    title: UNAVAILABLE_TITLE,
    message: 'Turn on Apple Intelligence in the Settings app to use it.',
  },
  optInRequired: {
    tone: 'primary',
    icon: 'sparkles-outline',
    title: 'This phone may have an AI model',
    message: 'It can put answers in friendlier words. The numbers always come from the calculator.',
  },
  downloadable: {
    tone: 'primary',
    icon: 'download-outline',
    title: 'The AI model needs a download',
    message: 'It is large, so Wi-Fi is best. After that it works offline.',
  },
  downloading: {
    tone: 'primary',
    icon: 'time-outline',
    title: 'The AI model is downloading',
    message: 'Quick answers work in the meantime.',
  },
};

/** Says why there is no model, and what the user can do about it. */
export function ModelNotice() {
  const openSheet = useOpenSheet();
  const { availability, downloadModel } = useModel();
  const [startDownload] = useAsyncAction(
    downloadModel,
    'Couldn’t download the model. Please try again.',
  );
  if (availability === null || availability === 'available') return null;

  return (
    <Notice {...NOTICES[availability]}>
      {availability === 'optInRequired' && (
        <Button
          variant="secondary"
          label="Use this phone’s AI model"
          onPress={() => openSheet(<ModelOptInSheet />)}
        />
      )}
      {availability === 'downloadable' && (
        <Button variant="secondary" label="Download the model" onPress={startDownload} />
      )}
    </Notice>
  );
}
