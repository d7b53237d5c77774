import { fixed, golomb, sized, uint, unit } from './bits';

const SIDE = 32;
const PROFILE = [fixed(8, 1), fixed(32, 0x60000000), '1001', fixed(44, 0), fixed(8, 30)];
const header = (type: number) => fixed(16, (type << 9) | 1);
const golombs = (...values: number[]) => values.map(golomb).join('');

const PARAMETERS = {
  32: unit(header(32), fixed(16, 0x0c01), fixed(16, 0xffff), ...PROFILE, '1111', '000000100'),
  33: unit(
    ...[header(33), fixed(8, 1), ...PROFILE, golombs(0, 1, SIDE, SIDE), '0', golombs(0, 0, 0)],
    ...['1', golombs(0, 0, 0, 2, 0, 0, 3, 0, 0), '0001', '01110111', golombs(2, 0), '1'],
    ...[golomb(0), '00000'],
  ),
  34: unit(header(34), '11', '0000000', '111', '000', '11', '000000', '0000', '1', '00'),
};

/** One uncompressed HEVC block: white above, black below. */
const SLICE = Buffer.concat([
  unit(header(19), '10', golombs(0, 2, 0)),
  Buffer.of(0x86, 0x80),
  Buffer.alloc(SIDE ** 2 / 2, 235),
  Buffer.alloc(SIDE ** 2 / 2, 16),
  Buffer.alloc(SIDE ** 2 / 2, 128),
  Buffer.of(0xfe, 0x80),
]);

function box(name: string, ...parts: (string | number[] | Buffer)[]) {
  const content = Buffer.concat([name, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([uint(4, content.length + 4), content]);
}

/** A real 32×32 HEIC. Upright, `turns` quarter turns anticlockwise from white above. */
export function heic({ turns = 0 } = {}) {
  const version = uint(4, 0);
  const settings = box(
    'hvcC',
    [1, 1, 0x60, 0, 0, 0, 0x90, 0, 0, 0, 0, 0, 30, 0xf0, 0, 0xfc, 0xfd, 0xf8, 0xf8, 0, 0, 0x0f, 3],
    ...Object.entries(PARAMETERS).flatMap(([type, data]) => [[Number(type), 0, 1], sized(2, data)]),
  );
  const size = box('ispe', version, uint(4, SIDE), uint(4, SIDE));
  const data = sized(4, SLICE);
  const start = (dataAt: number) =>
    Buffer.concat([
      box('ftyp', 'heic', version, 'mif1heic'),
      box(
        'meta',
        version,
        box('hdlr', version, version, 'pict', Buffer.alloc(13)),
        box('pitm', version, [0, 1]),
        box(
          'iloc',
          version,
          [0x44, 0, 0, 1, 0, 1, 0, 0, 0, 1],
          uint(4, dataAt),
          uint(4, data.length),
        ),
        box('iinf', version, [0, 1], box('infe', [2, 0, 0, 0, 0, 1, 0, 0], 'hvc1\0')),
        box(
          'iprp',
          box('ipco', settings, size, box('irot', [turns])),
          box('ipma', version, uint(4, 1), [0, 1, 3, 0x81, 2, 0x83]),
        ),
      ),
    ]);
  return Buffer.concat([start(start(0).length + 8), box('mdat', data)]);
}
