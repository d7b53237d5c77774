import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../http/app';
import { addPhoto, newBranch, newCourse, newService } from '../../testing/catalogue';
import { filesOnDisk, pdf, upload } from '../../testing/files';
import { clientOf, startServer } from '../../testing/server';

const listed = async (client, id) =>
  (await client.get('/catalogue')).body.branches.find((branch) => branch.id === id);

async function startWithPage(env?) {
  const webRoot = await mkdtemp(join(tmpdir(), 'kindergarten-page-'));
  onTestFinished(() => rm(webRoot, { recursive: true }));
  await writeFile(
    join(webRoot, 'index.html'),
    '<html lang="az"><head><title>App</title></head><body></body></html>',
  );
  const server = await startServer({ webRoot, env });
  const open = (url, language = 'en') =>
    server.app.inject({ url, headers: { 'accept-language': language } });
  return { ...server, open };
}

describe('the public catalogue', () => {
  test('takes values as people type them and gives them back clean', async () => {
    const { as } = await startServer();
    const links = [
      { kind: 'whatsapp', url: '(050) 123-45-67' },
      { kind: 'instagram', url: '@gunes.baku' },
      { kind: 'telegram', url: '' },
    ];
    const { id } = (await as.admin.post('/branches', newBranch({ links }))).body;
    await as.admin.post('/courses', newCourse(id, { monthlyPrice: '150,5' }));
    await as.admin.post('/services', newService(id, { price: null, unit: 'once' }));
    expect(await listed(as.guest, id)).toMatchObject({
      phone: '+994 12 555 01 02',
      mobile: false,
      links: [{ url: 'https://wa.me/994501234567' }, { url: 'https://instagram.com/gunes.baku' }],
      courses: [{ kind: 'course', monthlyPrice: '150.50', languages: [], places: 'open' }],
      services: [{ price: null, unit: 'once', currency: 'AZN' }],
    });
    await as.admin.patch(`/branches/${id}`, { phone: '050 123 45 67' });
    expect(await listed(as.guest, id)).toMatchObject({ mobile: true, address: 'Şərifzadə 48' });
  });

  test('is the same for everyone, writes nothing, and is 304 until it changes', async () => {
    const { as, ids, db } = await startServer();
    const { headers, bytes } = await as.guest.get('/catalogue');
    expect((await as.admin.get('/catalogue')).bytes).toEqual(bytes);
    expect(headers['set-cookie']).toBeUndefined();
    expect(await db.selectFrom('audit').selectAll().execute()).toEqual([]);
    const again = () => as.guest.get('/catalogue', undefined, { 'if-none-match': headers.etag });
    expect((await again()).status).toBe(304);
    await as.admin.post('/services', newService(ids.branch));
    expect((await again()).status).toBe(200);
  });

  test('comes compressed to those who take gzip', async () => {
    const { app, as } = await startServer();
    const packed = await app.inject({
      url: '/api/catalogue',
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(gunzipSync(packed.rawPayload)).toEqual((await as.guest.get('/catalogue')).bytes);
  });

  test('drops what is withdrawn at once, in a second server process too', async () => {
    const { as, ids, context } = await startServer();
    // Another handle on the same database has a cache of its own, as another process would.
    const second = await buildApp({ ...context, db: context.db.withoutPlugins() });
    onTestFinished(() => second.close());
    const guest = clientOf(second);
    const course = (await as.admin.post('/courses', newCourse(ids.branch))).body;
    const service = (await as.admin.post('/services', newService(ids.branch))).body;
    const picture = (await addPhoto(as.admin, ids.branch)).body;
    const pictureStatus = async () =>
      (await guest.get(`/catalogue/photos/${picture.id}/thumb`)).status;
    expect(await listed(guest, ids.branch)).toMatchObject({
      courses: [course],
      services: [service],
      photos: [picture],
    });

    await as.admin.patch(`/courses/${course.id}`, { active: false });
    await as.admin.patch(`/services/${service.id}`, { active: false });
    expect(await listed(guest, ids.branch)).toMatchObject({ courses: [], services: [] });
    expect(await pictureStatus()).toBe(200);

    await as.admin.patch(`/branches/${ids.branch}`, { active: false });
    expect(await listed(guest, ids.branch)).toBeUndefined();
    expect(await pictureStatus()).toBe(404);
    expect((await as.branchAdmin.get(`/branches/${ids.branch}`)).body.courses).toEqual([
      { ...course, active: false },
    ]);
    expect((await as.branchAdmin.get(`/files/${picture.id}`)).status).toBe(200);
    expect((await as.parent.get(`/files/${picture.id}`)).status).toBe(404);
  });
});

describe('editing', () => {
  test('an administrator lists and closes only their own branches', async () => {
    const { as, ids, setNow } = await startServer();
    expect((await as.branchAdmin.get('/branches')).body.items.map(({ id }) => id)).toEqual([
      ids.branch,
    ]);
    const path = `/branches/${ids.branch}/closed-days`;
    const closed = async (id) =>
      (await listed(as.guest, id)).closedDays.map(({ date }) => date.slice(8));
    await as.branchAdmin.post(path, { from: '12.03.2025', to: '16.03.2025', everyBranch: true });
    await as.branchAdmin.delete(`${path}/2025-03-14?to=2025-03-15`);
    expect(await closed(ids.branch)).toEqual(['12', '13', '16']);
    expect(await closed(ids.otherBranch)).toEqual([]);
    await as.admin.post(path, { from: '2025-03-13', everyBranch: true });
    expect(await closed(ids.otherBranch)).toEqual(['13']);
    setNow('2025-03-12T20:00:00Z');
    expect(await closed(ids.branch)).toEqual(['13', '16']);
  });

  test('a bad value is refused by name and changes nothing', async () => {
    const { as, ids } = await startServer();
    const course = (await as.admin.post('/courses', newCourse(ids.branch))).body;
    const [branch, week] = [`/branches/${ids.branch}`, Array(6).fill(null)];
    for (const [method, path, body, code, field] of [
      ['patch', `/courses/${course.id}`, { ageMax: 36 }, 'ages_reversed', 'ageMax'],
      [
        'patch',
        `/courses/${course.id}`,
        { monthlyPrice: '1.250' },
        'money_ambiguous',
        'monthlyPrice',
      ],
      [
        'patch',
        branch,
        { hours: [{ opens: '19', closes: '8' }, ...week] },
        'closes_before_opening',
        'hours.0.closes',
      ],
      [
        'patch',
        branch,
        { links: [{ kind: 'website', url: 'javascript:alert(1)' }] },
        'link_invalid',
        'links.0.url',
      ],
      ['patch', branch, { name: { az: ' ' } }, 'translation_required', 'name'],
      [
        'post',
        `${branch}/closed-days`,
        { from: '2025-03-20', to: '2025-03-19' },
        'closed_days_reversed',
        'to',
      ],
      [
        'post',
        `${branch}/closed-days`,
        { from: '2025-03-20', to: '2035-03-20' },
        'closed_days_too_long',
        'to',
      ],
    ]) {
      const reply = await as.admin[method](path, body);
      expect([reply.status, reply.body.code, Object.keys(reply.body.fields)]).toEqual([
        400,
        code,
        [field],
      ]);
    }
    expect((await as.admin.patch(`/courses/${course.id}`, {})).body).toEqual(course);
    expect(
      (await as.admin.patch(`/courses/${course.id}`, { monthlyPrice: null })).body.monthlyPrice,
    ).toBeNull();
  });

  test('photos keep the order given, up to twelve, and a removed one leaves the disk', async () => {
    const { as, ids, context } = await startServer();
    const path = `/branches/${ids.branch}/photos`;
    expect((await upload(as.admin, path, {}, pdf())).body.code).toBe('file_type_refused');
    const added = await Promise.all(
      Array.from({ length: 13 }, () => addPhoto(as.admin, ids.branch)),
    );
    expect(added.map(({ body }) => body.code).filter(Boolean)).toEqual(['gallery_full']);
    const order = async () => (await listed(as.guest, ids.branch)).photos.map(({ id }) => id);
    const [first, second, third, ...rest] = await order();
    await as.admin.put(path, { ids: [third, first] });
    expect(
      (await as.otherAdmin.delete(`/branches/${ids.otherBranch}/photos/${first}`)).status,
    ).toBe(404);
    await as.admin.delete(`${path}/${second}`);
    expect(await order()).toEqual([third, first, ...rest]);
    expect((await filesOnDisk(context)).filter((name) => name === 'full.jpg')).toHaveLength(11);
  });
});

describe('a shared link', () => {
  test('has a title, a description and a picture until it is withdrawn', async () => {
    const { as, ids, open } = await startWithPage({ PUBLIC_URL: 'https://gunes.example' });
    const course = (await as.admin.post('/courses', newCourse(ids.branch))).body;
    const picture = (await addPhoto(as.admin, ids.branch)).body;
    const { body } = await open(`/courses/${course.id}`);
    expect(body).toContain('<meta property="og:title" content="Chess">');
    expect(body).toContain('og:description" content="branch · Ages 4–6 · ₼70.00 a month"');
    expect(body).toContain(
      `og:image" content="https://gunes.example/api/catalogue/photos/${picture.id}/full"`,
    );
    expect((await open(`/courses/${course.id}`, 'ru')).body).toContain('<h1>Şahmat</h1>');

    await as.admin.patch(`/branches/${ids.branch}`, { active: false });
    for (const path of [`/courses/${course.id}`, `/branches/${ids.branch}`]) {
      const gone = await open(path);
      expect(gone.statusCode).toBe(404);
      expect(gone.body).toContain('<title>App</title>');
      expect(gone.body).not.toMatch(/og:|Chess/);
    }
    expect((await open('/today')).body).not.toContain('first-');
  });

  test('keeps markup in a name as text', async () => {
    const { as, ids, open } = await startWithPage();
    const name = `</script></body><title>"><img src=x> $& $'`;
    await as.admin.patch(`/branches/${ids.branch}`, { name: { az: name } });
    for (const path of ['/branches', `/branches/${ids.branch}`, '/contacts']) {
      const { body } = await open(path);
      expect(body).not.toContain('<img src=x>');
      expect(body.match(/<\/script>|<\/body>|<title>/g)).toEqual([
        '<title>',
        '</script>',
        '</body>',
      ]);
      const { branches } = JSON.parse(/<script[^>]*>(.*)<\/script>/s.exec(body)[1]);
      expect(branches.map((branch) => branch.name.az)).toContain(name);
    }
  });
});
