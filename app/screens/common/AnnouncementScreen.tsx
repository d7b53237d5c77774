import { useEffect } from 'react';
import Button from '../../components/Button';
import { useOffline } from '../../components/connection';
import HeroCard from '../../components/HeroCard';
import { confirm, toast } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import Text from '../../components/Text';
import { useFormat } from '../../i18n';
import { useAnnouncementWords } from '../../i18n/words/announcements';
import { useAnnouncement, useWithdrawAnnouncement } from '../../queries/announcements';
import { markRead } from '../../queries/notifications';
import { untilNextContact } from '../../services/account';
import AnnouncementMarks from './announcements/AnnouncementMarks';
import { useBack, type ScreenProps } from './routing';

export default function AnnouncementScreen({ route }: ScreenProps<'Announcement'>) {
  const { announcementId: id } = route.params;
  const t = useAnnouncementWords();
  const format = useFormat();
  const offline = useOffline();
  const goBack = useBack();
  const query = useAnnouncement(id);
  const withdraw = useWithdrawAnnouncement();
  const shown = query.data !== undefined;

  useEffect(() => {
    if (shown && !offline) markRead({ targetRef: `announcement:${id}` }).catch(untilNextContact);
  }, [id, shown, offline]);

  const handleWithdraw = async () => {
    const question = { title: t('withdrawTitle'), message: t('withdrawText'), danger: true };
    if (!(await confirm({ ...question, confirmLabel: t('withdraw') }))) return;
    withdraw.mutate(
      { params: { id } },
      {
        onSuccess() {
          toast(t('withdrawn'));
          goBack?.();
        },
        onError: (error) => toast(error.message, { failed: true }),
      },
    );
  };

  return (
    <Page onRefresh={query.refetch}>
      <PageHeader title={t('one')} onBack={goBack} />
      <QueryView query={query}>
        {(announcement) => (
          <>
            <HeroCard
              hue="violet"
              icon="bullhorn"
              title={format.text(announcement.title)}
              subtitle={announcement.authorName}
            />
            <AnnouncementMarks announcement={announcement} />
            <Text selectable>{format.text(announcement.body)}</Text>
            {announcement.reach && (
              <Button
                label={t('withdraw')}
                icon="delete-outline"
                variant="secondary"
                className="mt-4"
                busy={withdraw.isPending}
                disabled={offline}
                onPress={handleWithdraw}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
