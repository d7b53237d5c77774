import { generalProblems } from '@kp/contract/problems/general';
import { MESSAGE_LIMIT } from '@kp/contract/rules/chat';
import { fillTemplate } from '@kp/contract/rules/language';
import { useState } from 'react';
import ChoiceSheet from '../../../components/ChoiceSheet';
import IconButton from '../../../components/IconButton';
import { toast } from '../../../components/overlays';
import { useLanguage } from '../../../i18n';
import { useChatWords } from '../../../i18n/words/chat';
import { useFileWords } from '../../../i18n/words/files';
import { messageQueue, queuePhoto } from '../../../queries/messageQueue';
import { createUserStore } from '../../../stores/userStore';
import { chooseFiles } from '../files/chooseFiles';
import Composer from '../thread/Composer';
import { useSayTyping } from './presence';

const PHOTOS_AT_ONCE = 10;

/** Half-written messages by conversation, so that leaving the screen loses nothing. */
const useDrafts = createUserStore<Record<string, string | undefined>>('messageDrafts', {});

export default function MessageComposer({ conversationId }: { conversationId: string }) {
  const t = useChatWords();
  const language = useLanguage();
  const sayTyping = useSayTyping(conversationId);
  const [choosing, setChoosing] = useState(false);
  const draft = useDrafts((drafts) => drafts[conversationId] ?? '');
  const text = draft.trim();
  const tooLong = text.length > MESSAGE_LIMIT;

  const handleChange = (typed: string) => {
    useDrafts.setState({ [conversationId]: typed });
    sayTyping();
  };
  const handleSend = () => {
    if (tooLong) return;
    messageQueue.add(conversationId, { text });
    useDrafts.setState({ [conversationId]: undefined });
  };
  const handleSource = async (source: 'camera' | 'library') => {
    for (const photo of await chooseFiles({ source, limit: PHOTOS_AT_ONCE })) {
      await queuePhoto(conversationId, photo).catch(() =>
        toast(useFileWords.t('pickFailed'), { failed: true }),
      );
    }
  };

  return (
    <>
      <Composer
        label={t('message')}
        value={draft}
        limit={MESSAGE_LIMIT}
        error={
          tooLong
            ? fillTemplate(generalProblems.text_too_long[language], { limit: MESSAGE_LIMIT })
            : undefined
        }
        onChange={handleChange}
        onSend={handleSend}
        left={
          <IconButton icon="image-plus" label={t('sendPhoto')} onPress={() => setChoosing(true)} />
        }
      />
      <ChoiceSheet
        visible={choosing}
        title={t('sendPhoto')}
        options={[
          { value: 'library', label: t('library'), icon: 'image-multiple', hue: 'pink' },
          { value: 'camera', label: t('camera'), icon: 'camera', hue: 'pink' },
        ]}
        onChoose={handleSource}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
