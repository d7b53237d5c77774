import { ruleOn, visibleRows } from './rules';
import { seesChild } from './visibility';

export const onCareEntry = ruleOn(
  visibleRows('careEntries', (viewer) => seesChild(viewer, 'careEntries.childId')),
);

export const onNap = ruleOn(
  visibleRows('runningNaps', (viewer) => seesChild(viewer, 'runningNaps.childId')),
);
