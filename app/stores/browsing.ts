import { ageInMonths } from '@kp/contract/rules/dateWords';
import { dayOfMonth, monthOf, shiftMonth, type Month } from '@kp/contract/rules/time';
import { today, useToday } from '../i18n/clock';
import { createDeviceStore } from './deviceStore';

type Browsing = {
  /** Worked out from the age that was given, so that the age keeps up with the child. */
  birthMonth: Month | null;
  savedIds: string[];
  /** Offers counted into a month's cost, of any branch. */
  pickedIds: string[];
};

/** What a visitor chose while browsing. None of it is sent to the server. */
export const useBrowsing = createDeviceStore<Browsing>('browsing', {
  birthMonth: null,
  savedIds: [],
  pickedIds: [],
});

/** In months, or null until given. */
export function useChildAge() {
  const birthMonth = useBrowsing((browsing) => browsing.birthMonth);
  const date = useToday();
  return birthMonth === null ? null : Math.max(0, ageInMonths(dayOfMonth(birthMonth, 1), date));
}

export const setChildAge = (months: number | null) =>
  useBrowsing.setState({
    birthMonth: months === null ? null : shiftMonth(monthOf(today()), -months),
  });

export const toggleFavourite = (id: string) =>
  useBrowsing.setState(({ savedIds }) => ({
    savedIds: savedIds.includes(id) ? savedIds.filter((other) => other !== id) : [...savedIds, id],
  }));
