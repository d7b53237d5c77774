import { ruleOn, visibleRows } from './rules';
import { seesBranch } from './visibility';

export const onCourse = ruleOn(
  visibleRows('courses', (viewer) => seesBranch(viewer, 'courses.branchId')),
);
export const onService = ruleOn(
  visibleRows('services', (viewer) => seesBranch(viewer, 'services.branchId')),
);
