import { limitProblem, wholeSeconds } from '@kp/contract/rules/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Problem } from '../errors';
import { variantName } from './layout';
import { readStretch } from './sniff';

const PLAYABLE_CODECS = ['avc', 'hevc', 'vp9', 'av1'];

Logging.level = LogLevel.Silent;

/** An MP4 is a row of boxes that state their length. In a cut-off file the last one overruns. */
async function isWhole(path: string) {
  const { size } = await stat(path);
  let at = 0;
  while (at + 16 <= size) {
    const header = Buffer.from(await readStretch(path, at, 16), 'latin1');
    const short = header.readUInt32BE();
    const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short;
    // Some phones append data of their own, which is no box and which players ignore.
    if (length < 8 || !/^[a-z]{4}$/.test(header.toString('latin1', 4, 8))) break;
    at += length;
  }
  return at <= size;
}

/** Copies picture and sound, without re-encoding, into a new MP4 that has none of the old tags. */
export async function writeVideo(source: string, folder: string) {
  const input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF] });
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await isWhole(source))) throw new Problem('file_damaged');
  const seconds = (await track.computeDuration()) - Math.max(0, await track.getFirstTimestamp());
  const tooLong = limitProblem({ type: 'video', seconds });
  if (tooLong) throw new Problem(tooLong);

  const conversion = await Conversion.init({
    input,
    output: new Output({
      // With the index first, playing starts before the rest has arrived.
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(join(folder, variantName('video')), { chunkSize: 2 ** 21 }),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  const sound = await input.getPrimaryAudioTrack();
  const allKept = [track, sound].every((one) => !one || conversion.utilizedTracks.includes(one));
  if (!allKept || !PLAYABLE_CODECS.includes(`${await track.getCodec()}`)) {
    throw new Problem('video_codec_refused');
  }
  await conversion.execute();
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: wholeSeconds(seconds),
  };
}
