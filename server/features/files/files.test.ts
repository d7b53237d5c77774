import { BYTE_LIMITS } from '@kp/contract/rules/media';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { strayFilesJob } from '../../jobs/strayFiles';
import {
  filesOnDisk,
  heic,
  multipart,
  pdf,
  photo,
  PLACE,
  upload,
  video,
} from '../../testing/files';
import { NOW, startServer } from '../../testing/server';

async function start() {
  const server = await startServer();
  const { as, ids } = server;
  const fields = { groupId: ids.group, childIds: [ids.child] };
  const send = async (bytes, name?) => upload(as.teacher, '/media', fields, await bytes, name);
  const fetchFile = ({ publicId }, size = 'full', headers = {}) =>
    as.parent.get(`/files/${publicId}?size=${size}`, undefined, headers);
  return { ...server, fields, send, fetchFile };
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s comes back upright, in three sizes, with no place',
  async (format) => {
    const { send, fetchFile } = await start();
    const original = await photo({ format, width: 3000, height: 1500, orientation: 6 });
    expect((await sharp(original).metadata()).exif.includes(Buffer.of(0x25, 0x88))).toBe(true);
    const { body: item } = await send(original, 'wrongly-named.mp4');
    expect(item).toMatchObject({ type: 'photo', width: 1280, height: 2560, durationSec: null });
    expect(item.thumbhash).toMatch(/^[\w+/=]{20,}$/);
    for (const [size, height, type] of [
      ['thumb', 480, 'image/webp'],
      ['card', 1000, 'image/webp'],
      ['full', 2560, 'image/jpeg'],
    ]) {
      const { bytes, headers } = await fetchFile(item, size);
      expect(headers).toMatchObject({ 'content-type': type, 'cache-control': 'private, no-store' });
      const { exif, xmp, orientation, ...picture } = await sharp(bytes).metadata();
      expect(picture).toMatchObject({ height, width: height / 2 });
      expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined]);
    }
  },
);

test('a HEIC is decoded and turned upright', async () => {
  const { send, fetchFile } = await start();
  const { body: item } = await send(heic({ turns: 1 }));
  expect(item).toMatchObject({ type: 'photo', width: 32, height: 32 });
  const { bytes } = await fetchFile(item);
  const grey = await sharp(bytes).greyscale().raw().toBuffer();
  const [topRight, bottomLeft] = [grey[30], grey[30 * 32]];
  expect(bottomLeft).toBeGreaterThan(200);
  expect(topRight).toBeLessThan(50);
});

test.each([false, true])(
  'a video (MOV: %s) keeps its turn, loses its place and plays by ranges',
  async (mov) => {
    const { send, fetchFile } = await start();
    const original = await video({ seconds: 60.2, rotation: 90, mov });
    expect(original.includes(PLACE)).toBe(true);
    const { body: item } = await send(original, 'wrongly-named.jpg');
    expect(item).toMatchObject({ type: 'video', width: 48, height: 64, durationSec: 60 });

    const { bytes, headers } = await fetchFile(item);
    expect(headers).toMatchObject({ 'content-type': 'video/mp4', 'accept-ranges': 'bytes' });
    expect(bytes.length).toBe(item.bytes);
    expect(bytes.includes(PLACE)).toBe(false);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
    const track = await new Input({
      source: new BufferSource(bytes),
      formats: [MP4],
    }).getPrimaryVideoTrack();
    expect([await track.getRotation(), (await track.computePacketStats()).packetCount]).toEqual([
      90, 301,
    ]);

    const part = await fetchFile(item, 'full', {
      range: 'bytes=100-5199',
      'accept-encoding': 'gzip',
    });
    expect([part.status, part.headers['content-range']]).toEqual([
      206,
      `bytes 100-5199/${item.bytes}`,
    ]);
    expect(part.bytes.equals(bytes.subarray(100, 5200))).toBe(true);
    expect((await fetchFile(item, 'full', { range: `bytes=${item.bytes}-` })).status).toBe(416);
  },
);

const padded = (bytes, length) => Buffer.concat([bytes], length);
const cutOff = (bytes, share) => bytes.subarray(0, Math.floor(bytes.length * share));
const noisy = (format) =>
  sharp({ create: { width: 400, height: 400, channels: 3, noise: { type: 'gaussian' } } })
    .toFormat(format)
    .toBuffer();

function claimingSide(jpeg, side) {
  const sizeAt = jpeg.indexOf(Buffer.of(0xff, 0xc0, 0, 0x11)) + 5;
  [sizeAt, sizeAt + 2].forEach((at) => jpeg.writeUInt16BE(side, at));
  return jpeg;
}

test('a photo of exactly 15 MB is taken', async () => {
  const { send } = await start();
  expect((await send(padded(await photo(), BYTE_LIMITS.photo))).status).toBe(200);
});

test.each([
  ['no file', () => null, 400, 'file_missing'],
  ['an empty file', () => Buffer.alloc(0), 400, 'file_missing'],
  ['text named .jpg', () => Buffer.from('hello'), 400, 'file_type_refused'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    400,
    'file_type_refused',
  ],
  ['a PDF', pdf, 400, 'file_type_refused'],
  ['a cut-off JPEG', async () => cutOff(await noisy('jpeg'), 0.6), 400, 'file_damaged'],
  ['a cut-off PNG', async () => cutOff(await noisy('png'), 0.6), 400, 'file_damaged'],
  ['a cut-off HEIC', () => cutOff(heic(), 0.6), 400, 'file_damaged'],
  ['a cut-off video', async () => cutOff(await video(), 0.97), 400, 'file_damaged'],
  ['a video without its index', async () => cutOff(await video(), 0.002), 400, 'file_damaged'],
  ['a video of 61 s', () => video({ seconds: 61 }), 400, 'video_too_long'],
  [
    'a photo over 15 MB',
    async () => padded(await photo(), BYTE_LIMITS.photo + 1),
    413,
    'photo_too_large',
  ],
  [
    'a video over 100 MB',
    async () => padded(await video(), BYTE_LIMITS.video + 1),
    413,
    'video_too_large',
  ],
  ['121 megapixels', async () => claimingSide(await photo(), 11_000), 413, 'photo_too_many_pixels'],
])('%s is refused by name and leaves nothing behind', async (_, make, status, code) => {
  const { send, context, db } = await start();
  expect(await send(make())).toMatchObject({ status, body: { code } });
  expect(await filesOnDisk(context)).toEqual([]);
  expect(await db.selectFrom('albums').selectAll().execute()).toEqual([]);
});

test('a request that is not a whole multipart form is refused', async () => {
  const { as, fields, context } = await start();
  const { body, headers } = await multipart(fields, await noisy('jpeg'));
  expect((await as.teacher.post('/media', cutOff(body, 0.5), headers)).body.code).toBe('malformed');
  expect((await as.teacher.post('/media', fields)).body.code).toBe('file_missing');
  expect(await filesOnDisk(context)).toEqual([]);
});

test('an upload that breaks off leaves nothing behind', async () => {
  const { as, fields, context, address } = await start();
  const { body, headers } = await multipart(fields, await video({ bytes: 1_000_000 }));
  const sending = request(`${await address()}/api/media`, {
    method: 'POST',
    headers: {
      ...headers,
      authorization: `Bearer ${as.teacher.token}`,
      'content-length': body.length,
    },
  });
  const broken = new Promise((resolve) => sending.on('error', resolve));
  sending.write(cutOff(body, 0.5));
  const expectOnDisk = (names) =>
    vi.waitFor(async () => expect(await filesOnDisk(context)).toEqual(names), 10_000);
  await expectOnDisk(['upload']);
  sending.destroy();
  await broken;
  await expectOnDisk([]);
});

test('the fields may follow the file', async () => {
  const { as, ids, address } = await start();
  const body = new FormData();
  body.append('file', new Blob([await photo()]), 'a.jpg');
  body.append('groupId', ids.group);
  const headers = { authorization: `Bearer ${as.teacher.token}` };
  const reply = await fetch(`${await address()}/api/media`, { method: 'POST', headers, body });
  expect(await reply.json()).toMatchObject({ type: 'photo', childIds: [] });
});

test('an address alone opens nothing, and a player’s pass opens only what its owner may see', async () => {
  const { as, ids, db, send } = await start();
  const path = `/files/${(await send(photo())).body.publicId}`;
  expect((await as.guest.get(path)).status).toBe(401);
  expect((await as.guest.get(`${path}?token=${as.parent.token}`)).status).toBe(401);

  const pass = (await as.parent.post(`${path}/pass`)).headers['set-cookie'];
  expect(pass).toMatch(new RegExp(`Path=/api${path};.*HttpOnly.*SameSite=Strict`));
  const withPass = (to) => as.guest.get(to, undefined, { cookie: pass.split(';')[0] });
  expect((await withPass(path)).status).toBe(200);
  expect((await withPass('/me')).status).toBe(401);
  await db.deleteFrom('parentLinks').where('parentId', '=', ids.parent).execute();
  expect((await withPass(path)).status).toBe(404);
});

test('the nightly job clears what a killed server left, and spares an upload under way', async () => {
  const { context } = await start();
  for (const [name, at] of [
    ['left', '2025-03-10'],
    ['arriving', NOW],
  ]) {
    const folder = join(context.settings.mediaDir, 'incoming', name);
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, name), '');
    await utimes(folder, new Date(at), new Date(at));
  }
  await strayFilesJob.run(context);
  expect(await filesOnDisk(context)).toEqual(['arriving']);
});
