import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dayOf } from '../../testing/days';
import { NOW, refuse, renderScreen } from '../../testing/render';
import DayUpdates from './day/DayUpdates';
import NotesScreen from './NotesScreen';

const SEND = 'POST /children/:id/notes';
const READ = 'POST /children/:id/notes/read';
const written = { childId: 'child-1', kind: 'text', createdAt: NOW, readAt: null };
const fromTeacher = {
  ...written,
  id: 'a',
  clientId: 'a',
  fromParent: false,
  text: 'A jumper, please',
};

const LiveNotes = (props) => (
  <>
    <DayUpdates />
    <NotesScreen {...props} />
  </>
);

async function renderThread() {
  const items = [fromTeacher];
  const app = await renderScreen(LiveNotes, {
    replies: {
      'GET /children/:id/days/:date': ({ params }) => dayOf(params),
      'GET /children/:id/notes': () => ({ items: [...items], nextCursor: null }),
      [READ]: {},
      [SEND]({ body }) {
        items.unshift({ ...written, ...body, id: 'b', authorId: 'parent-1', fromParent: true });
        return items[0];
      },
    },
  });
  await screen.findByText('A jumper, please');
  return app;
}

function send(text) {
  fireEvent.changeText(screen.getByLabelText('Write a note'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('opening the thread marks it read, and a note over the limit is kept but not sent', async () => {
  const { api } = await renderThread();
  await waitFor(() => expect(api.callsTo(READ)).toMatchObject([{ body: { noteId: 'a' } }]));
  send('a'.repeat(1001));
  expect(await screen.findByText(/1000 characters/)).toBeTruthy();
  expect(screen.getByLabelText('Write a note').props.value).toHaveLength(1001);
  expect(api.callsTo(SEND)).toEqual([]);
});

test('a refused note says why, and can be sent again', async () => {
  const { api } = await renderThread();
  const accept = api.replies[SEND];
  api.replies[SEND] = refuse('forbidden');
  send('Will do');
  expect(await screen.findByText('Not sent')).toBeTruthy();
  expect(screen.getByLabelText('Write a note').props.value).toBe('');

  api.replies[SEND] = accept;
  fireEvent.press(screen.getByRole('button', { name: 'Send again' }));
  expect(await screen.findByText('Sent')).toBeTruthy();
  expect(screen.getAllByText('Will do')).toHaveLength(1);
  const [first, second] = api.callsTo(SEND);
  expect(second.body.clientId).toBe(first.body.clientId);
});
