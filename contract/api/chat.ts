import { z } from 'zod';
import { MESSAGE_LIMIT } from '../rules/chat';
import { defineRoutes } from './route';
import {
  doneOut,
  id,
  idParams,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  text,
  translatedOut,
} from './values';

const side = z.enum(['parent', 'staff']);
export type Side = z.infer<typeof side>;

const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** The message's place in its conversation, from 1 without gaps. */
  seq: z.number(),
  clientId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  side,
  text: z.string(),
  /** The picture's `publicId`. */
  imageId: z.string().nullable(),
  createdAt: z.string(),
});
export type Message = z.infer<typeof message>;

/** A parent, their child, and a teacher or (with no teacher) the branch's administration. */
const pairing = z.object({
  parentId: z.string(),
  parentName: z.string(),
  childId: z.string(),
  childFirstName: z.string(),
  childLastName: z.string(),
  teacherId: z.string().nullable(),
  teacherName: z.string().nullable(),
  branchName: translatedOut,
});
export type Pairing = z.infer<typeof pairing>;

const conversationRow = pairing.extend({
  id: z.string(),
  channelId: z.string(),
  updatedAt: z.string(),
  unreadCount: z.number(),
  /** The other side has read every message up to this one. */
  seenSeq: z.number(),
  last: message.pick({ seq: true, side: true, text: true, imageId: true }).nullable(),
});
export type ConversationRow = z.infer<typeof conversationRow>;

/** `open` is false once the other side is gone. The history can still be read. */
const conversation = conversationRow.extend({ memberIds: z.array(z.string()), open: z.boolean() });
export type Conversation = z.infer<typeof conversation>;

const newMessage = z.object({ clientId: id, text: text(MESSAGE_LIMIT) });
export const imageForm = z.object({ clientId: id });
const readMark = z.object({ seq: z.int32().min(0).optional() });
const inConversation = { conversationId: id };

/** The frames that the app sends, by type. */
export const chatFrames = {
  'message.send': newMessage.extend(inConversation),
  typing: z.object(inConversation),
  read: readMark.extend(inConversation),
};

export const chatRoutes = defineRoutes({
  'GET /conversations': {
    summary: 'Conversations that have messages, latest first',
    query: pageQuery,
    reply: pageOf(conversationRow),
  },
  'GET /conversations/unread': {
    summary: 'How many messages are unread in all conversations',
    reply: z.object({ unreadCount: z.number() }),
  },
  'GET /conversations/contacts': {
    summary: 'Whom the caller may write to',
    query: pageQuery.extend({ search: optionalText(100).optional() }),
    reply: pageOf(pairing),
  },
  'POST /conversations': {
    summary: 'Find or start a conversation. Staff name the parent; a parent may name a teacher.',
    body: z.object({ childId: id, parentId: id.optional(), teacherId: id.nullish() }),
    reply: conversation,
  },
  'GET /conversations/:id': { summary: 'One conversation', params: idParams, reply: conversation },
  'GET /conversations/:id/messages': {
    summary: 'Messages, newest first. `since` keeps those from that instant on.',
    params: idParams,
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{0,9}$/)
        .optional(),
      since: instant.optional(),
    }),
    reply: pageOf(message).extend({ asOf: z.string() }),
  },
  'POST /conversations/:id/messages': {
    summary: 'Send a text, as the frame `message.send` does',
    params: idParams,
    body: newMessage,
    reply: message,
  },
  'POST /conversations/:id/images': {
    summary: 'Send a picture',
    params: idParams,
    form: imageForm,
    reply: message,
  },
  'POST /conversations/:id/read': {
    summary: 'Mark messages as read, up to `seq` or all, as the frame `read` does',
    params: idParams,
    body: readMark,
    reply: doneOut,
  },
});
