import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Conversations: undefined;
      NewConversation: undefined;
      Conversation: { conversationId: string };
    }
  }
}

export default {
  screens: {
    Conversations: {
      path: 'messages',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/ConversationsScreen'),
    },
    NewConversation: {
      path: 'new-message',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/NewConversationScreen'),
    },
  },
} satisfies Area;
