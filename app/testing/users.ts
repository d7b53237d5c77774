const user = (role, displayName, more) => ({
  id: `${role}-1`,
  role,
  login: role,
  displayName,
  language: 'en',
  mustChangePassword: false,
  allBranches: role === 'admin',
  branchIds: ['branch-1'],
  children: [],
  groups: [],
  ...more,
});

const child = (id, firstName) => ({
  id,
  firstName,
  lastName: 'Əliyeva',
  branchId: 'branch-1',
  photoId: null,
});

const groups = [
  { id: 'group-1', branchId: 'branch-1', name: 'Ulduzlar', branchName: { az: 'Nərimanov' } },
];

export const USERS = {
  parent: user('parent', 'Leyla Əliyeva', {
    children: [child('child-1', 'Aylin'), child('child-2', 'Nigar')],
  }),
  teacher: user('teacher', 'Sevda Həsənova', { groups }),
  admin: user('admin', 'Rəna Məmmədova', { groups }),
};

export const tokensOf = (me, number = 1) => ({
  ...me,
  accessToken: `access-${number}`,
  refreshToken: `refresh-${number}`,
});
