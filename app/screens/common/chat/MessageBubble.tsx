import type { Message } from '@kp/contract/api/chat';
import { sideOf } from '@kp/contract/rules/chat';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useChatWords } from '../../../i18n/words/chat';
import { discardUnsent, messageQueue, type Unsent } from '../../../queries/messageQueue';
import { findHeld } from '../../../services/files/folders';
import { useMe } from '../../../stores/session';
import LazyViewer from '../files/LazyViewer';
import PrivatePicture from '../files/PrivatePicture';
import Bubble from '../thread/Bubble';
import UnsentActions from '../thread/UnsentActions';

const PHOTO_FRAME = 'h-48 w-48 max-w-full overflow-hidden rounded-xl bg-line';

function SentPhoto({ publicId }: { publicId: string }) {
  const t = useChatWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('openPhoto')} className={PHOTO_FRAME} onPress={() => setOpen(true)}>
        <PrivatePicture publicId={publicId} />
      </Touchable>
      {open && (
        <LazyViewer
          items={[{ publicId, type: 'photo' }]}
          startAt={0}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type SentProps = { message: Message; dayLabel?: string; seenSeq: number; withOffice: boolean };

export function SentBubble({ message, dayLabel, seenSeq, withOffice }: SentProps) {
  const me = useMe();
  const { side, seq, authorId, imageId } = message;
  const mine = side === sideOf(me.role);
  return (
    <Bubble
      mine={mine}
      at={message.createdAt}
      dayLabel={dayLabel}
      author={withOffice && side === 'staff' && authorId !== me.id ? message.authorName : undefined}
      delivery={mine ? (seq <= seenSeq ? 'read' : 'sent') : undefined}
    >
      {imageId ? <SentPhoto publicId={imageId} /> : <Text selectable>{message.text}</Text>}
    </Bubble>
  );
}

export function UnsentBubble({ item, dayLabel }: { item: Unsent; dayLabel?: string }) {
  const t = useChatWords();
  const { text, photo } = item.payload;
  const held = photo && findHeld(photo);
  const queue = { retry: messageQueue.retry, discard: () => discardUnsent(item) };
  return (
    <Bubble
      mine
      at={item.writtenAt}
      dayLabel={dayLabel}
      delivery={item.status}
      below={<UnsentActions item={item} queue={queue} />}
    >
      {held ? (
        <View className={PHOTO_FRAME}>
          <Image
            source={held.uri}
            accessibilityLabel={t('photo')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : (
        <Text selectable>{photo ? t('photo') : text}</Text>
      )}
    </Bubble>
  );
}
