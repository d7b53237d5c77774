import type { InboxItem } from '@kp/contract/api/inbox';
import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import EmptyState from '../../components/EmptyState';
import { toast } from '../../components/overlays';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PageHeader from '../../components/PageHeader';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useInboxWords } from '../../i18n/words/inbox';
import { INBOX_TITLE } from '../../i18n/words/inboxTitle';
import { useUnreadCount } from '../../queries/inbox';
import { markRead, useInbox } from '../../queries/notifications';
import { useMe } from '../../stores/session';
import { KIND_LOOKS } from './inbox/kinds';
import { useOpenItem } from './inbox/useOpenItem';
import { useBack } from './routing';

export default function InboxScreen() {
  const t = useInboxWords();
  const format = useFormat();
  const offline = useOffline();
  const inbox = useInbox();
  const unread = useUnreadCount();
  const openItem = useOpenItem();
  const { children } = useMe();

  /** With several children, an item whose title does not name its child says so beside it. */
  const childPill = ({ childId, title }: InboxItem) => {
    const name = children.length > 1 && children.find(({ id }) => id === childId)?.firstName;
    return name && !format.text(title).includes(name) ? <Pill label={name} /> : null;
  };

  const handleMarkAll = () =>
    markRead({ upTo: inbox.data?.[0]?.createdAt }).catch((error: Error) =>
      toast(error.message, { failed: true }),
    );

  const renderItem = (item: InboxItem) => (
    <Row
      icon={KIND_LOOKS[item.kind].icon}
      hue={item.readAt ? 'gray' : KIND_LOOKS[item.kind].hue}
      title={format.text(item.title)}
      subtitle={format.text(item.body)}
      lines={2}
      onPress={() => openItem(item)}
    >
      {!item.readAt && <Pill label={t('isNew')} hue="amber" />}
      {childPill(item)}
      <Text variant="small" tone="muted" className="self-center">
        {format.moment(item.createdAt)}
      </Text>
    </Row>
  );

  return (
    <Page
      scroll={false}
      header={
        <PageHeader
          title={INBOX_TITLE[format.language]}
          eyebrow={unread ? t('unread', { total: unread }) : undefined}
          onBack={useBack()}
        />
      }
    >
      <PagedList
        query={inbox}
        renderItem={renderItem}
        header={
          Boolean(unread) && (
            <Button
              label={t('markAll')}
              icon="check-all"
              variant="secondary"
              compact
              disabled={offline}
              onPress={handleMarkAll}
            />
          )
        }
        empty={<EmptyState icon="bell-outline" title={t('emptyTitle')} text={t('emptyText')} />}
      />
    </Page>
  );
}
