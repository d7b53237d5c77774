import { randomUUID } from 'expo-crypto';
import { useChatWords } from '../i18n/words/chat';
import { request } from '../services/api';
import { findHeld, holdForUpload, releaseHeld } from '../services/files/folders';
import type { PickedFile } from '../services/files/picked';
import { createSendQueue, type Queued } from '../services/sendQueue';
import { deliverText } from '../services/deliverText';
import { acceptMessage } from './messages';

export type Unsent = Queued<{ text: string; photo?: PickedFile }>;

async function sendPhoto(id: string, clientId: string, photo: PickedFile) {
  const file = findHeld(photo);
  if (!file) throw new Error(useChatWords.t('photoGone'));
  const message = await request('POST /conversations/:id/images', {
    params: { id },
    form: { clientId },
    file,
  });
  releaseHeld(photo);
  return message;
}

export const messageQueue = createSendQueue<Unsent['payload']>(
  'messages',
  async ({ threadId: conversationId, clientId, payload: { text, photo } }) =>
    acceptMessage(
      await (photo
        ? sendPhoto(conversationId, clientId, photo)
        : deliverText({ conversationId, clientId, text })),
    ),
);

export const queuePhoto = async (conversationId: string, picked: PickedFile) =>
  messageQueue.add(conversationId, { text: '', photo: await holdForUpload(randomUUID(), picked) });

export function discardUnsent({ clientId, payload: { photo } }: Unsent) {
  if (photo) releaseHeld(photo);
  messageQueue.discard(clientId);
}
