import type { Side } from '@kp/contract/api/chat';

export interface ChatTables {
  conversations: {
    id: string;
    /** The parent, the child and the teacher or branch, so that each pairing exists once. */
    channelId: string;
    parentId: string;
    childId: string;
    /** Null when the parent is talking to the branch's administration. */
    teacherId: string | null;
    branchId: string;
    lastSeq: number;
    parentReadSeq: number;
    staffReadSeq: number;
    updatedAt: string;
  };
  messages: {
    id: string;
    conversationId: string;
    /** Counts from 1 without gaps. */
    seq: number;
    authorId: string;
    clientId: string;
    side: Side;
    text: string;
    imageId: string | null;
    createdAt: string;
  };
}
