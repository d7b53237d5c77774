import { monthOf, shiftMonth } from '@kp/contract/rules/time';
import { ROSTER_MAX_BYTES, XLSX_TYPE } from '@kp/contract/rules/rosterColumns';
import { problemText } from '@kp/contract/problems/index';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useOffline } from '../../../components/connection';
import EmptyState from '../../../components/EmptyState';
import SelectField from '../../../components/fields/SelectField';
import Text from '../../../components/Text';
import { useLanguage, useToday } from '../../../i18n';
import { useEnrolmentWords } from '../../../i18n/words/enrolments';
import { useImportWords } from '../../../i18n/words/rosterImport';
import { useChoicesQuery } from '../../../queries/choices';
import { useRosterPreview, useStartImport } from '../../../queries/rosterImport';
import { requestBytes, type UploadFile } from '../../../services/api';
import { saveBytes } from '../../../services/files/saveBytes';
import { useBillingMonths } from '../people/enrolmentOptions';
import { attempt } from '../records/attempt';
import { useBranches } from '../records/useBranches';
import CountsCard from './CountsCard';
import PreviewDetails from './PreviewDetails';

export default function FileStep({ failure }: { failure?: string }) {
  const t = useImportWords();
  const enrolments = useEnrolmentWords();
  const language = useLanguage();
  const offline = useOffline();
  const branches = useBranches();
  const hasNoBranch = useChoicesQuery().data?.branches.length === 0;
  const months = useBillingMonths();
  const [billingFrom, setBillingFrom] = useState(shiftMonth(monthOf(useToday()), 1));
  const [branchId, setBranchId] = useState(branches.branchId);
  const [file, setFile] = useState<UploadFile>();
  const preview = useRosterPreview();
  const start = useStartImport();

  const handlePick = async () => {
    // Phones and browsers disagree on a CSV's type, so the server judges by the content.
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return;
    if ((asset.size ?? 0) > ROSTER_MAX_BYTES)
      throw new Error(problemText('roster_too_large', language));
    const picked = { ...asset, mimeType: asset.mimeType || 'application/octet-stream' };
    setFile(picked);
    start.reset();
    preview.mutate({ form: { branchId }, file: picked });
  };
  const handleBranch = (id: string) => {
    setBranchId(id);
    if (file) preview.mutate({ form: { branchId: id }, file });
  };
  const handleTemplate = async () =>
    saveBytes(await requestBytes('GET /roster-import/template', {}), 'roster.xlsx', XLSX_TYPE);

  if (hasNoBranch) return <EmptyState icon="home-city" hue="cyan" title={t('needsBranch')} />;
  const read = preview.data;
  const error = start.error?.message ?? preview.error?.message ?? (file ? undefined : failure);
  const hasNews = read && read.counts.children + read.counts.links + read.counts.enrolments > 0;
  return (
    <>
      {!read && (
        <>
          <Text>{t('intro')}</Text>
          <Button
            label={t('template')}
            icon="download"
            variant="secondary"
            disabled={offline}
            onPress={() => attempt(handleTemplate)}
          />
        </>
      )}
      {branches.several && (
        <SelectField
          label={t('defaultBranch')}
          options={branches.options}
          value={branchId}
          onChange={handleBranch}
        />
      )}
      <Button
        label={t(file ? 'chooseAnother' : 'chooseFile')}
        icon="file-table"
        variant={read ? 'secondary' : 'primary'}
        busy={preview.isPending}
        disabled={offline}
        onPress={() => attempt(handlePick)}
      />
      <Text variant="caption" center>
        {file?.name ?? t('limits')}
      </Text>
      {error && <Banner hue="red" text={error} />}
      {read && read.problems.length > 0 && <Banner hue="red" title={t('fixFirst')} />}
      {read && file && read.problems.length === 0 && (
        <>
          <CountsCard
            counts={read.counts}
            title={t(hasNews ? 'ready' : 'nothingNew')}
            subtitle={
              read.newGroups.length > 0
                ? t('newGroups', { names: read.newGroups.join(', ') })
                : undefined
            }
          />
          {read.counts.enrolments > 0 && (
            <SelectField
              label={enrolments('billingFrom')}
              options={months}
              value={billingFrom}
              onChange={setBillingFrom}
            />
          )}
          {hasNews && (
            <Button
              label={t('start')}
              icon="check"
              busy={start.isPending}
              disabled={offline}
              onPress={() => start.mutate({ form: { branchId, billingFrom }, file })}
            />
          )}
        </>
      )}
      {read && <PreviewDetails preview={read} />}
    </>
  );
}
