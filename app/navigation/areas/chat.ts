import { SIGNED_IN, type Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Conversations: undefined;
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
  },
} satisfies Area;
