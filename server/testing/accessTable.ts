/** Every kind of caller. `child`, `group` and `branch` are the records that rows ask about. */
export const PARENTS = ['parent', 'classmateParent', 'farParent'];
export const TEACHERS = ['teacher', 'idleTeacher', 'otherTeacher'];
export const ADMINS = ['admin', 'branchAdmin', 'otherAdmin'];
export const STAFF = [...TEACHERS, ...ADMINS];
export const SIGNED_IN = [...PARENTS, ...STAFF];
export const ANYONE = [...SIGNED_IN, 'newcomer', 'disabled', 'guest'];

export const ADMINS_OF_BRANCH = ['admin', 'branchAdmin'];
export const STAFF_OF_CHILD = ['teacher', ...ADMINS_OF_BRANCH];
export const AROUND_CHILD = ['parent', ...STAFF_OF_CHILD];
