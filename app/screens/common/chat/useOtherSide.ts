import type { Pairing } from '@kp/contract/api/chat';
import { fullName } from '@kp/contract/rules/names';
import { useFormat } from '../../../i18n';
import { useChatWords } from '../../../i18n/words/chat';
import { useMe } from '../../../stores/session';

/** Whom the user is talking to, and about whom. */
export function useOtherSide() {
  const t = useChatWords();
  const format = useFormat();
  const { role } = useMe();
  return (pairing: Pairing) => {
    const { childFirstName: firstName, childLastName: lastName, teacherName } = pairing;
    if (role !== 'parent')
      return { name: pairing.parentName, about: fullName({ firstName, lastName }) };
    if (teacherName !== null) return { name: teacherName, about: firstName };
    return { name: t('office'), about: `${firstName} · ${format.text(pairing.branchName)}` };
  };
}
