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
    Conversation: {
      path: 'messages/:conversationId',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/ConversationScreen'),
    },
    NewConversation: {
      path: 'new-message',
      roles: SIGNED_IN,
      load: () => import('../../screens/common/NewConversationScreen'),
    },
  },
  background: [
    { roles: SIGNED_IN, load: () => import('../../screens/common/chat/ChatBackground') },
  ],
} satisfies Area;
