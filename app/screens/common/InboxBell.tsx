import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/IconButton';
import { useLanguage } from '../../i18n';
import { INBOX_TITLE } from '../../i18n/words/inboxTitle';
import { useUnreadCount } from '../../queries/inbox';

/** For the `right` of a home screen's header. It keeps its own unread count current. */
export default function InboxBell() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={INBOX_TITLE[useLanguage()]}
      badge={useUnreadCount()}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
