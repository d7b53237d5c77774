import { insertMany } from '../db/helpers';
import { nameColumns, newId } from '../db/values';
import { hashPassword } from '../platform/passwords';

export const PASSWORD = 'test-password';
let passwordHash;

const idsFor = (...names) => Object.fromEntries(names.map((name) => [name, newId()]));

/**
 * Two branches. `group` (teacher, coTeacher) holds `child` and `classmate`; `otherGroup`
 * (otherTeacher) holds `farChild` in `otherBranch`. `idleTeacher` is in `branch` with no group.
 */
export async function seedSchool({ db, clock }) {
  const ids = idsFor(
    ...['branch', 'otherBranch', 'group', 'otherGroup', 'child', 'classmate', 'farChild'],
    ...['childEnrolment', 'classmateEnrolment', 'farChildEnrolment'],
  );
  const createdAt = clock.now();
  const weekday = { opens: '08:00', closes: '19:00' };
  await insertMany(
    db,
    'branches',
    ['branch', 'otherBranch'].map((name) => ({
      id: ids[name],
      name: { az: name },
      district: { az: 'Nərimanov' },
      description: {},
      address: 'Təbriz küçəsi 12',
      phone: '+994125550100',
      hours: [weekday, weekday, weekday, weekday, weekday, null, null],
      links: [],
      active: true,
      createdAt,
    })),
  );

  passwordHash ??= await hashPassword(PASSWORD);
  const accounts = [
    ['admin', 'admin', null, { allBranches: true }],
    ['branchAdmin', 'admin', 'branch'],
    ['otherAdmin', 'admin', 'otherBranch'],
    ['teacher', 'teacher', 'branch'],
    ['coTeacher', 'teacher', 'branch'],
    ['idleTeacher', 'teacher', 'branch'],
    ['otherTeacher', 'teacher', 'otherBranch'],
    ['parent', 'parent', 'branch'],
    ['coParent', 'parent', 'branch'],
    ['classmateParent', 'parent', 'branch'],
    ['farParent', 'parent', 'otherBranch'],
    ['newcomer', 'parent', 'branch', { mustChangePassword: true }],
    ['disabled', 'parent', 'branch', { status: 'disabled' }],
  ];
  Object.assign(ids, idsFor(...accounts.map(([name]) => name)));
  await insertMany(
    db,
    'users',
    accounts.map(([name, role, , more]) => ({
      id: ids[name],
      role,
      login: name.toLowerCase(),
      displayName: name,
      passwordHash,
      mustChangePassword: false,
      status: 'active',
      language: 'en',
      allBranches: false,
      createdAt,
      ...nameColumns(name),
      ...more,
    })),
  );
  await insertMany(
    db,
    'userBranches',
    accounts
      .filter(([, , branch]) => branch)
      .map(([name, , branch]) => ({ userId: ids[name], branchId: ids[branch] })),
  );

  const groups = { group: 'branch', otherGroup: 'otherBranch' };
  await insertMany(
    db,
    'groups',
    Object.entries(groups).map(([name, branch]) => ({
      id: ids[name],
      branchId: ids[branch],
      name,
      active: true,
      createdAt,
      ...nameColumns(name),
    })),
  );
  await insertMany(db, 'groupTeachers', [
    { groupId: ids.group, teacherId: ids.teacher },
    { groupId: ids.group, teacherId: ids.coTeacher },
    { groupId: ids.otherGroup, teacherId: ids.otherTeacher },
  ]);

  for (const [name, firstName, lastName, group, parents] of [
    ['child', 'Aylin', 'Əliyeva', 'group', ['parent', 'coParent']],
    ['classmate', 'Cavid', 'Quliyev', 'group', ['classmateParent']],
    ['farChild', 'Murad', 'Həsənov', 'otherGroup', ['farParent']],
  ]) {
    const childId = ids[name];
    await insertMany(db, 'children', [
      {
        id: childId,
        firstName,
        lastName,
        birthDate: '2021-06-15',
        branchId: ids[groups[group]],
        allergies: '',
        active: true,
        createdAt,
        ...nameColumns(`${firstName} ${lastName}`),
      },
    ]);
    await insertMany(db, 'enrolments', [
      {
        id: ids[`${name}Enrolment`],
        childId,
        groupId: ids[group],
        startDate: '2024-09-02',
        status: 'active',
        monthlyFee: 30_000,
        billingFrom: '2025-03',
        createdAt,
      },
    ]);
    await insertMany(
      db,
      'parentLinks',
      parents.map((parent) => ({ parentId: ids[parent], childId, relation: 'mother', createdAt })),
    );
  }
  return { ids, accounts: accounts.map(([name]) => name) };
}
