import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NOW, refuse, renderScreen } from '../../../testing/render';
import ConversationScreen from '../ConversationScreen';
import ConversationsScreen from '../ConversationsScreen';
import NewConversationScreen from '../NewConversationScreen';
import ChatBackground from './ChatBackground';

const HISTORY = 'GET /conversations/:id/messages';
const POST = 'POST /conversations/:id/messages';
const CONVERSATION = {
  id: 'chat-1',
  parentId: 'parent-1',
  parentName: 'Leyla Əliyeva',
  childId: 'child-1',
  childFirstName: 'Aylin',
  childLastName: 'Əliyeva',
  teacherId: 'teacher-1',
  teacherName: 'Sevda Həsənova',
  branchName: { az: 'Nərimanov' },
  updatedAt: NOW,
  unreadCount: 2,
  seenSeq: 0,
  open: true,
  last: { seq: 1, side: 'staff', text: 'Salam', imageId: null },
};

const message = (seq, text, more = {}) => ({
  id: `message-${seq}`,
  conversationId: 'chat-1',
  seq,
  clientId: `client-${seq}`,
  authorId: 'teacher-1',
  authorName: 'Sevda Həsənova',
  side: 'staff',
  text,
  imageId: null,
  createdAt: NOW,
  ...more,
});
const own = (seq, { text, clientId }) =>
  message(seq, text, { clientId, side: 'parent', authorId: 'parent-1' });
const pageOf = (...items) => ({ items, nextCursor: null, asOf: NOW });

async function showConversation(replies = {}) {
  const Chat = (props) => (
    <>
      <ChatBackground />
      <ConversationScreen {...props} />
    </>
  );
  const app = await renderScreen(Chat, {
    params: { conversationId: 'chat-1' },
    replies: {
      'GET /conversations/:id': CONVERSATION,
      'GET /conversations/unread': { unreadCount: 0 },
      [HISTORY]: pageOf(message(1, 'Salam')),
      ...replies,
    },
  });
  await screen.findByText('Salam');
  return { ...app, sent: (type) => app.socket.sent.filter((frame) => frame.type === type) };
}

async function say(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByLabelText('Send')));
}

test('a message goes by socket, shows once, and gets its receipt', async () => {
  const { api, socket, sent } = await showConversation();
  expect(sent('read')).toEqual([{ type: 'read', conversationId: 'chat-1', seq: 1 }]);
  await say(' Sabahınız xeyir ');
  expect(sent('typing')).toHaveLength(1);
  const echo = { type: 'message.new', ...own(2, sent('message.send')[0]) };
  await act(async () => [socket.emit(echo), socket.emit(echo)]);
  await screen.findByText('Sent');
  expect(screen.getAllByText('Sabahınız xeyir')).toHaveLength(1);

  api.replies['GET /conversations/:id'] = { ...CONVERSATION, seenSeq: 2 };
  act(() => socket.emit({ type: 'read', conversationId: 'chat-1', side: 'staff', seq: 2 }));
  await screen.findByText('Read');
  act(() =>
    socket.emit({ type: 'typing', conversationId: 'chat-1', userId: 'teacher-1', side: 'staff' }),
  );
  expect(screen.getByText('Sevda Həsənova is typing…')).toBeTruthy();
});

test('a lost acknowledgement is settled under the same clientId', async () => {
  const { api, sent } = await showConversation({ [POST]: ({ body }) => own(2, body) });
  await say('Gəlirik');
  await screen.findByText('Sent', {}, { timeout: 8000 });
  expect(api.callsTo(POST)).toMatchObject([
    { body: { clientId: sent('message.send')[0].clientId } },
  ]);
});

test('a refused message stays, with the reason; one too long never leaves the field', async () => {
  const { socket, sent } = await showConversation({ [POST]: refuse('conversation_closed') });
  await say('Gəlirik');
  await act(async () =>
    socket.emit({
      type: 'error',
      code: 'conversation_closed',
      clientId: sent('message.send')[0].clientId,
    }),
  );
  await screen.findByText(/This conversation is closed, since/);
  expect(screen.getByText('Gəlirik')).toBeTruthy();

  await say('a'.repeat(4001));
  expect(screen.getByText('Use at most 4000 characters.')).toBeTruthy();
  expect(sent('message.send')).toHaveLength(1);
});

test('a gap is filled by asking from the server’s last time, with overlap', async () => {
  const later = pageOf(message(3, 'Üç'), message(2, 'İki'), message(1, 'Salam'));
  const { api, socket } = await showConversation({
    [HISTORY]: ({ query }) => (query.since ? later : pageOf(message(1, 'Salam'))),
  });
  await act(async () => socket.emit({ type: 'message.new', ...message(3, 'Üç') }));
  await screen.findByText('İki');
  expect(Date.parse(NOW) - Date.parse(api.callsTo(HISTORY)[1].query.since)).toBe(60_000);
  expect(screen.getAllByText(/^(Salam|İki|Üç)$/)).toHaveLength(3);
});

test('the list shows unread counts and opens a conversation', async () => {
  const { navigations } = await renderScreen(ConversationsScreen, {
    replies: { 'GET /conversations': pageOf(CONVERSATION) },
  });
  fireEvent.press(await screen.findByText('New: 2'));
  expect(navigations).toMatchObject([
    { name: 'Conversation', params: { conversationId: 'chat-1' } },
  ]);
});

test('a parent can choose the administration', async () => {
  const office = { ...CONVERSATION, teacherId: null, teacherName: null };
  const { api, navigations } = await renderScreen(NewConversationScreen, {
    replies: { 'GET /conversations/contacts': pageOf(office), 'POST /conversations': office },
  });
  fireEvent.press(await screen.findByText('Administration'));
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Conversation' }]));
  expect(api.callsTo('POST /conversations')[0].body).toMatchObject({
    childId: 'child-1',
    teacherId: null,
  });
});
