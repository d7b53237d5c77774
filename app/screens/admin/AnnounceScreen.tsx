import type { AnnouncementScope } from '@kp/contract/api/announcements';
import { fullName } from '@kp/contract/rules/names';
import { useState } from 'react';
import SegmentedField from '../../components/fields/SegmentedField';
import SelectBox from '../../components/fields/SelectBox';
import { FormChoice, useField } from '../../components/form';
import { useAnnouncementWords } from '../../i18n/words/announcements';
import { useMe } from '../../stores/session';
import AnnouncementForm, { type AnnouncementDraft } from '../common/announcements/AnnouncementForm';
import GroupAudience from '../common/announcements/GroupAudience';
import ChildPicker from './records/ChildPicker';
import { useBranches } from './records/useBranches';

type Props = { form: AnnouncementDraft };

function ChildAudience({ form }: Props) {
  const t = useAnnouncementWords();
  const { onChange, error } = useField(form, 'targetId');
  const [name, setName] = useState<string>();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectBox label={t('child')} text={name} error={error} onPress={() => setPicking(true)} />
      {picking && (
        <ChildPicker
          onClose={() => setPicking(false)}
          onChoose={(child) => {
            onChange(child.id);
            setName(fullName(child));
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

function Audience({ form, scopes }: Props & { scopes: AnnouncementScope[] }) {
  const t = useAnnouncementWords();
  const branches = useBranches();
  const { value: scope, onChange } = useField(form, 'scope');
  const handleScope = (chosen: AnnouncementScope) => {
    if (chosen === scope) return;
    form.setValue('targetId', null);
    form.clearErrors('targetId');
    onChange(chosen);
  };
  return (
    <>
      <SegmentedField
        label={t('audience')}
        options={scopes.map((value) => ({ value, label: t(value) }))}
        value={scope as AnnouncementScope}
        onChange={handleScope}
      />
      {scope === 'branch' && (
        <FormChoice form={form} name="targetId" label={t('branch')} options={branches.options} />
      )}
      {scope === 'group' && <GroupAudience form={form} />}
      {scope === 'child' && <ChildAudience form={form} />}
    </>
  );
}

const WITHIN_BRANCH: AnnouncementScope[] = ['branch', 'group', 'child'];

export default function AnnounceScreen() {
  const { allBranches, branchIds } = useMe();
  const onlyBranchId = !allBranches && branchIds.length === 1 ? branchIds[0] : undefined;
  return (
    <AnnouncementForm scope={allBranches ? 'institution' : 'branch'} targetId={onlyBranchId}>
      {(form) => (
        <Audience
          form={form}
          scopes={allBranches ? ['institution', ...WITHIN_BRANCH] : WITHIN_BRANCH}
        />
      )}
    </AnnouncementForm>
  );
}
