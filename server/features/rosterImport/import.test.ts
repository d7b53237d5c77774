import { expect, test } from 'vitest';
import { upload } from '../../testing/files';
import { finishedRun, HEADER, importRoster, previewRoster, rosterCsv } from '../../testing/roster';
import { startServer } from '../../testing/server';

const FAMILIES = rosterCsv(
  'Ela,Rzayeva,03.04.2022,Group,300,Leyla Rzayeva,050 123 45 67',
  'Ala,Rzayeva,03.04.2022,Günəş,250,RZAYEVA LEYLA,+994501234567',
  'Ala,Rzayeva,03.04.2022,gunes,,Elçin Rzayev,055 123 45 67',
);
const codesOf = (findings) => findings.map(({ row, code }) => `${row} ${code}`);
const countOf = async (db, table) => (await db.selectFrom(table).selectAll().execute()).length;

test('siblings share an account, slips sign in, nobody is overdue, and a second run adds nothing', async () => {
  const { as, db } = await startServer({ now: '2025-03-15T08:00:00Z' });
  const { counts, slips } = await importRoster(as.branchAdmin, FAMILIES);
  expect(counts).toEqual({ children: 2, known: 0, parents: 2, links: 3, enrolments: 2 });
  const { login, temporaryPassword: password } = slips.find(
    ({ displayName }) => displayName === 'Leyla Rzayeva',
  );
  const me = (await as.guest.post('/auth/login', { login, password })).body;
  expect([me.mustChangePassword, me.children.map(({ firstName }) => firstName).sort()]).toEqual([
    true,
    ['Ala', 'Ela'],
  ]);
  expect(
    (await as.branchAdmin.get('/groups')).body.items.map(({ name, childCount }) => [
      name,
      childCount,
    ]),
  ).toEqual([
    ['group', 3],
    ['Günəş', 1],
  ]);
  expect((await as.admin.get(`/children/${me.children[0].id}/payments`)).body.months).toEqual([]);
  expect(JSON.stringify(await db.selectFrom('audit').selectAll().execute())).not.toContain(
    password,
  );

  expect(await importRoster(as.branchAdmin, FAMILIES)).toMatchObject({
    counts: { children: 0, known: 2, parents: 0, links: 0, enrolments: 0 },
    slips: [],
  });
});

test('a chosen billing month is charged, and two imports at once add each child once', async () => {
  const { as, ids, db } = await startServer();
  const fields = { branchId: ids.branch, billingFrom: '2025-03' };
  const runs = await Promise.all([
    importRoster(as.admin, FAMILIES, fields),
    importRoster(as.branchAdmin, FAMILIES, fields),
  ]);
  expect(runs.map(({ slips }) => slips.length).sort()).toEqual([0, 2]);
  expect(await countOf(db, 'children')).toBe(5);
  expect(
    (await as.admin.get('/charges?month=2025-03&search=rzayeva')).body.items.map(({ due }) => due),
  ).toEqual(['250.00', '300.00']);
});

test('one bad row stops the whole file', async () => {
  const { as, db } = await startServer();
  const file = `${FAMILIES}\nNur,Quliyeva,yesterday`;
  expect((await previewRoster(as.branchAdmin, file)).body.problems).toEqual([
    {
      row: 5,
      column: 'Date of birth',
      code: 'roster_date_invalid',
      message: expect.stringContaining('“yesterday”'),
    },
  ]);
  expect((await importRoster(as.branchAdmin, file)).code).toBe('roster_has_problems');
  expect((await importRoster(as.branchAdmin, FAMILIES, { billingFrom: '2025-02' })).code).toBe(
    'roster_billing_past',
  );
  expect(await countOf(db, 'children')).toBe(3);
  const { status, body } = await previewRoster(
    as.branchAdmin,
    Buffer.alloc(5 * 1024 * 1024 + 1, 'x'),
  );
  expect([status, body.code]).toEqual([413, 'roster_too_large']);
});

test('a phone under two names is linked to no one until the file is mended', async () => {
  const { as } = await startServer();
  const fileWith = (phone) =>
    rosterCsv(
      'Nur,Quliyeva,03.04.2022,group,1,Lalə Quliyeva,0501234567',
      `Əli,Həsənov,04.04.2022,group,1,Rauf Həsənov,${phone}`,
    );
  const { warnings } = (await previewRoster(as.branchAdmin, fileWith('0501234567'))).body;
  expect(codesOf(warnings)).toEqual(['2 roster_phone_two_names', '3 roster_phone_two_names']);
  expect((await importRoster(as.branchAdmin, fileWith('0501234567'))).counts).toMatchObject({
    children: 2,
    parents: 0,
    links: 0,
  });
  expect((await importRoster(as.branchAdmin, fileWith('0551234567'))).counts).toMatchObject({
    children: 0,
    parents: 2,
    links: 2,
  });
});

test('it reaches no other branch, no staff account and no parent who was unlinked', async () => {
  const { as, ids } = await startServer();
  for (const [name, login] of [
    ['farParent', '0501111111'],
    ['teacher', '0502222222'],
    ['parent', '0503333333'],
    ['coParent', '0504444444'],
  ]) {
    await as.admin.patch(`/users/${ids[name]}`, { login });
  }
  await as.admin.delete(`/children/${ids.child}/parents/${ids.parent}`);
  const rows = [
    'Nur,Quliyeva,03.04.2022,group,1,Someone,0501111111',
    'Əli,Həsənov,04.04.2022,group,1,teacher,0502222222',
    'Aylin,Əliyeva,15.06.2021,group,300,parent,0503333333',
    'Zəhra,Vəliyeva,05.04.2022,group,1,A Stranger,0504444444',
    'Murad,Həsənov,15.06.2021,group,1,,,otherBranch',
  ];
  const { body } = await previewRoster(as.branchAdmin, [`${HEADER},Branch`, ...rows].join('\n'));
  expect(codesOf(body.warnings)).toEqual([
    '2 roster_phone_taken',
    '3 roster_phone_taken',
    '4 roster_link_removed',
    '5 roster_phone_two_names',
  ]);
  expect(codesOf(body.problems)).toEqual(['6 roster_branch_unknown']);
  expect(body.counts).toMatchObject({ parents: 0, links: 0, known: 1 });
  expect(JSON.stringify(body)).not.toContain('farParent');
});

test('a namesake in another group or branch gains no parent', async () => {
  const { as, ids } = await startServer();
  const file = rosterCsv(
    'Aylin,Əliyeva,15.06.2021,Günəş,1,Lalə,0501234567',
    'Murad,Həsənov,15.06.2021,group,1,Rauf,0551234567',
  );
  const { warnings, counts } = (await previewRoster(as.admin, file, { branchId: ids.branch })).body;
  expect(codesOf(warnings)).toEqual(['2 roster_child_elsewhere', '3 roster_child_elsewhere']);
  expect(counts).toEqual({ children: 0, known: 2, parents: 0, links: 0, enrolments: 0 });
});

test('slips wait for their administrator alone, and no new import replaces them', async () => {
  const { as } = await startServer();
  await upload(as.branchAdmin, '/roster-import', {}, Buffer.from(FAMILIES));
  expect((await finishedRun(as.branchAdmin)).slips).toHaveLength(2);
  expect((await as.admin.get('/roster-import')).body).toEqual({ state: 'none', progress: 0 });
  expect((await importRoster(as.branchAdmin, FAMILIES)).code).toBe('roster_busy');
  await as.branchAdmin.delete('/roster-import');
  expect((await as.branchAdmin.get('/roster-import')).body.state).toBe('none');
});
