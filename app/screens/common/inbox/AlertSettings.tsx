import type { NotificationKind } from '@kp/contract/api/frames';
import type { Role } from '@kp/contract/api/values';
import { NOTIFICATION_KINDS } from '@kp/contract/rules/alerts';
import Banner from '../../../components/Banner';
import { useOffline } from '../../../components/connection';
import { inform, toast } from '../../../components/overlays';
import QueryView from '../../../components/QueryView';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import ToggleRow from '../../../components/ToggleRow';
import { useInboxWords } from '../../../i18n/words/inbox';
import { useAlertChoices, useChooseAlert } from '../../../queries/notifications';
import { allowAlerts, useAlerts } from '../../../services/push';
import { useMe } from '../../../stores/session';
import { KIND_LOOKS } from './kinds';

const KINDS_RECEIVED: Record<Role, NotificationKind[]> = {
  parent: NOTIFICATION_KINDS,
  teacher: ['note', 'message', 'announcement', 'reminder'],
  admin: ['message', 'announcement'],
};

export default function AlertSettings() {
  const t = useInboxWords();
  const { role } = useMe();
  const offline = useOffline();
  const allowed = useAlerts((alerts) => alerts.allowed);
  const choices = useAlertChoices();
  const choose = useChooseAlert();

  const handleAllow = async () => {
    if (await allowAlerts()) return;
    await inform({ title: t('blockedTitle'), message: t('blockedText'), icon: 'bell-off' });
  };
  const handleChange = (kind: NotificationKind, on: boolean) =>
    choose.mutateAsync([kind, on]).catch((error: Error) => toast(error.message, { failed: true }));

  return (
    <>
      <SectionHeading title={t('settings')} />
      {allowed === false && (
        <Banner
          icon="bell-off"
          title={t('deniedTitle')}
          text={t('deniedText')}
          action={{ label: t('turnOn'), onPress: handleAllow }}
        />
      )}
      <Text variant="caption">{t('settingsText')}</Text>
      <QueryView query={choices}>
        {(enabled) => (
          <RowGroup>
            {KINDS_RECEIVED[role].map((kind) => (
              <ToggleRow
                key={kind}
                {...KIND_LOOKS[kind]}
                title={t(kind)}
                value={enabled[kind]}
                disabled={offline}
                onChange={(on) => handleChange(kind, on)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
