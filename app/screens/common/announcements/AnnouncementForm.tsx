import {
  ANNOUNCEMENT_LIMITS,
  announcementBody,
  type AnnouncementScope,
} from '@kp/contract/api/announcements';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { FormPage, FormTranslated, useSchemaForm, type SchemaForm } from '../../../components/form';
import { toast } from '../../../components/overlays';
import Text from '../../../components/Text';
import { useAnnouncementWords } from '../../../i18n/words/announcements';
import { usePostAnnouncement } from '../../../queries/announcements';

type Values = z.output<typeof announcementBody>;
export type AnnouncementDraft = SchemaForm<z.input<typeof announcementBody>, Values>;

type Props = {
  scope: AnnouncementScope;
  targetId?: string;
  /** The fields that choose the audience, which differ by role. */
  children: (form: AnnouncementDraft) => ReactNode;
};

export default function AnnouncementForm({ scope, targetId, children }: Props) {
  const t = useAnnouncementWords();
  const navigation = useNavigation();
  const post = usePostAnnouncement();
  const [clientId] = useState(() => randomUUID());
  const form = useSchemaForm(announcementBody, { scope, targetId, title: {}, body: {} });

  const handleAnnounce = async (values: Values) => {
    await post.mutateAsync({ body: { ...values, clientId } });
    toast(t('posted'));
    navigation.goBack();
  };

  return (
    <FormPage form={form} title={t('add')} submitLabel={t('post')} onSubmit={handleAnnounce}>
      {children(form)}
      <Text variant="caption">{t('languages')}</Text>
      <FormTranslated
        form={form}
        name="title"
        label={t('title')}
        limit={ANNOUNCEMENT_LIMITS.title}
      />
      <FormTranslated
        form={form}
        name="body"
        label={t('body')}
        limit={ANNOUNCEMENT_LIMITS.body}
        multiline
      />
    </FormPage>
  );
}
