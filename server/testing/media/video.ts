import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import { bytesOf, fixed, golomb, sized, unit } from './bits';

export const PLACE = '+40.4093+049.8671/';
const [COLUMNS, ROWS] = [4, 3];
const RAW_BLOCK = golomb(25);

const SEQUENCE = unit(
  ...[0x67, 66, 0xc0, 30].map((byte) => fixed(8, byte)),
  ...[0, 0, 2, 0].map(golomb),
  ...['0', golomb(COLUMNS - 1), golomb(ROWS - 1), '1100'],
);
const PICTURE = unit(fixed(8, 0x68), '11', '00', '111', '000', '111', '000');

/** One H.264 key frame of uncompressed blocks, and then filler up to the wanted size. */
function frame(number: number, filler: number) {
  const header = [fixed(8, 0x65), ...[0, 7, 0].map(golomb), '0000', golomb(number % 2), '00', '1'];
  const blocks = Array.from({ length: COLUMNS * ROWS }, (_, block) => [
    bytesOf(...(block === 0 ? header : []), RAW_BLOCK),
    Buffer.alloc(256, block === number % (COLUMNS * ROWS) ? 220 : 120),
    Buffer.alloc(128, 160),
  ]);
  const end = Buffer.of(0x80);
  const padding = filler ? [sized(4, Buffer.of(12), Buffer.alloc(filler, 0xff), end)] : [];
  return Buffer.concat([sized(4, ...blocks.flat(), end), ...padding]);
}

/** A playable 64×48 film of five frames a second, tagged with a place as a phone would. */
export async function video({
  seconds = 2,
  mov = false,
  rotation = 0 as Rotation,
  bytes = 0,
} = {}) {
  const options = { fastStart: 'in-memory', metadataFormat: 'udta' } as const;
  const format = mov ? new MovOutputFormat(options) : new Mp4OutputFormat(options);
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation });
  output.setMetadataTags({ comment: PLACE, raw: { '©xyz': PLACE } });
  await output.start();
  const description = Buffer.concat([
    Buffer.of(1, 66, 0xc0, 30, 0xff, 0xe1),
    sized(2, SEQUENCE),
    Buffer.of(1),
    sized(2, PICTURE),
  ]);
  const size = { codedWidth: COLUMNS * 16, codedHeight: ROWS * 16 };
  const decoderConfig = { codec: 'avc1.42c01e', ...size, description };
  const count = Math.round(seconds * 5);
  for (let number = 0; number < count; number++) {
    const data = frame(number, Math.floor(bytes / count));
    await source.add(new EncodedPacket(data, 'key', number / 5, 1 / 5), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
