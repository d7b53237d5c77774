import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import HeroCard from '../../components/HeroCard';
import { confirm } from '../../components/overlays';
import Page from '../../components/Page';
import PageHeader from '../../components/PageHeader';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { LANGUAGE_NAMES, useLanguage } from '../../i18n';
import { useAccountWords } from '../../i18n/words/account';
import { useEntryWords } from '../../i18n/words/entry';
import { hasUnsent, signOut } from '../../services/account';
import { useMe } from '../../stores/session';
import { DeferredPart } from './deferred';
import { useExtensions } from './extensions';
import LanguageSheet from './LanguageSheet';

const ROLE_LOOKS = {
  parent: { hue: 'amber', icon: 'account-child' },
  teacher: { hue: 'indigo', icon: 'human-male-board' },
  admin: { hue: 'cyan', icon: 'shield-account' },
} as const;

export default function AccountScreen() {
  const t = useAccountWords();
  const entry = useEntryWords();
  const me = useMe();
  const language = useLanguage();
  const navigation = useNavigation();
  const { settings } = useExtensions();
  const [choosingLanguage, setChoosingLanguage] = useState(false);

  const handleSignOut = async () => {
    const sure = await confirm({
      title: t('signOutTitle'),
      message: t(hasUnsent() ? 'unsentText' : 'signOutText'),
      confirmLabel: t('signOut'),
      icon: 'logout',
      danger: true,
    });
    if (sure) await signOut();
  };

  return (
    <Page>
      <PageHeader title={t('settings')} eyebrow={t(me.role)} />
      <HeroCard {...ROLE_LOOKS[me.role]} title={me.displayName} subtitle={me.login} />
      <RowGroup>
        <Row
          icon="translate"
          hue="blue"
          title={entry('language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setChoosingLanguage(true)}
        />
        <Row
          icon="lock-reset"
          hue="violet"
          title={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      {settings.map(({ load }, index) => (
        <DeferredPart key={index} load={load} />
      ))}
      <RowGroup>
        <Row icon="logout" hue="red" title={t('signOut')} onPress={handleSignOut} />
      </RowGroup>
      <LanguageSheet visible={choosingLanguage} onClose={() => setChoosingLanguage(false)} />
    </Page>
  );
}
