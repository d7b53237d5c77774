import { EVERYONE } from '../../access/actor';
import { onChild } from '../../access/rules';
import { readPage } from '../../db/helpers';
import { endpoint, type Endpoint } from '../endpoint';
import { notesOf } from './queries';
import { markRead, writeNote } from './write';

const aroundChild = onChild(EVERYONE, ({ params }: { params: { id: string } }) => params.id);

export const notesEndpoints: Endpoint[] = [
  endpoint('GET /children/:id/notes', aroundChild, ({ db, params, query: { cursor } }) =>
    readPage(notesOf(db, params.id), {
      by: ['notes.createdAt', 'notes.id'],
      direction: 'desc',
      cursor,
    }),
  ),

  endpoint(
    'POST /children/:id/notes',
    aroundChild,
    ({ actor, params, body, commit }) =>
      commit((change) => writeNote(change, actor, params.id, body)),
    { secretBody: true },
  ),

  endpoint('POST /children/:id/notes/read', aroundChild, ({ actor, params, body, commit }) =>
    commit(async (change) => {
      await markRead(change, actor, params.id, body.noteId);
      return {};
    }),
  ),
];
