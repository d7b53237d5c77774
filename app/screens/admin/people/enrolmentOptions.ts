import { monthOf, shiftMonth, type Month } from '@kp/contract/rules/time';
import { useEffect } from 'react';
import { useFormat, useToday } from '../../../i18n';
import { useChoices } from '../../../queries/choices';
import { useBranches } from '../records/useBranches';

const MONTHS_OFFERED = 13;

/** This month, the coming year's, and the one already chosen. */
export function useBillingMonths(chosen?: Month) {
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const coming = Array.from({ length: MONTHS_OFFERED }, (_, index) => shiftMonth(thisMonth, index));
  return [...new Set([...coming, chosen ?? thisMonth])]
    .sort()
    .map((value) => ({ value, label: format.capitalise(format.month(value)) }));
}

/** The groups or courses to enrol in, each with its default fee. */
export function useOffers(kind: 'group' | 'course') {
  const format = useFormat();
  const { nameOf } = useBranches();
  const { groups, courses } = useChoices();
  const offers =
    kind === 'group'
      ? groups
      : courses.map((course) => ({ ...course, name: format.text(course.title) }));
  return offers.map(({ id, name, branchId, monthlyFee }) => ({
    value: id,
    label: name,
    detail: [nameOf(branchId), monthlyFee && format.money(monthlyFee)].filter(Boolean).join(' · '),
    branchId,
    monthlyFee,
  }));
}

/** Puts a default into a field each time that the default changes. */
export function useFollowedDefault<Name extends string>(
  setValue: (name: NoInfer<Name>, value: string) => void,
  name: Name,
  value: string | null | undefined,
) {
  useEffect(() => {
    if (value) setValue(name, value);
  }, [setValue, name, value]);
}
