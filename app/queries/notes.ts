import type { RouteReply } from '@kp/contract/api/index';
import type { Note } from '@kp/contract/api/notes';
import { noteColumnsOf, type NoteDraft } from '@kp/contract/rules/notes';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { untilNextContact } from '../services/account';
import { request } from '../services/api';
import { useIsOffline } from '../services/connection';
import { createSendQueue, type Queued } from '../services/sendQueue';
import { useMe } from '../stores/session';
import { refreshDays } from './day';
import { invalidate, pagedKey, queryClient, usePagedQuery } from './routes';

const THREAD = 'GET /children/:id/notes';

/** A note from the server, or one still on the device. */
export type ShownNote = Note & { unsent?: Queued<NoteDraft> };

export const useNotes = (id: string) => usePagedQuery(THREAD, { params: { id } });

export const refreshNotes = (id: string) => invalidate(THREAD, { params: { id } });

function addToThread(note: Note) {
  queryClient.setQueryData<InfiniteData<RouteReply<typeof THREAD>>>(
    pagedKey(THREAD, { params: { id: note.childId } }),
    (thread) => {
      const [first, ...rest] = thread?.pages ?? [];
      if (!thread || !first || first.items.some(({ id }) => id === note.id)) return undefined;
      return { ...thread, pages: [{ ...first, items: [note, ...first.items] }, ...rest] };
    },
  );
}

/** Each child is a thread. */
export const noteQueue = createSendQueue<NoteDraft>(
  'notes',
  async ({ threadId: id, clientId, payload }) => {
    const body = { ...payload, clientId };
    addToThread(await request('POST /children/:id/notes', { params: { id }, body }));
    void refreshNotes(id);
    // The unsent copy stays on the day until the real one is there, so nothing blinks.
    await refreshDays(id);
  },
);

/** `delivered`, which is newest first, behind whatever of this child's is still on the device. */
export function useWithUnsent(childId: string, delivered: Note[]): ShownNote[] {
  const me = useMe();
  const unsent = noteQueue
    .useUnsent(childId)
    .filter(({ clientId }) => !delivered.some((note) => note.clientId === clientId))
    .map((item) => ({
      ...noteColumnsOf(item.payload),
      id: item.clientId,
      childId,
      clientId: item.clientId,
      authorId: me.id,
      authorName: me.displayName,
      fromParent: me.role === 'parent',
      createdAt: item.writtenAt,
      readAt: null,
      unsent: item,
    }));
  return [...unsent.reverse(), ...delivered];
}

export async function markNotesRead(id: string, noteId: string) {
  await request('POST /children/:id/notes/read', { params: { id }, body: { noteId } });
  await refreshDays(id);
}

/** Tells the server that the user has seen this note: now, or when the connection is back. */
export function useMarkNotesRead(childId: string, noteId: string | undefined) {
  const offline = useIsOffline();
  useEffect(() => {
    if (noteId && !offline) markNotesRead(childId, noteId).catch(untilNextContact);
  }, [childId, noteId, offline]);
}
