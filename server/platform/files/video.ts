import { limitProblem, wholeSeconds } from '@kp/contract/rules/media';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type InputTrack,
} from 'mediabunny';
import { join } from 'node:path';
import { Problem } from '../errors';
import { variantName } from './layout';

/** The index of a cut-off file still lists every frame, but the last one cannot be read. */
async function isWhole(track: InputTrack) {
  return Boolean(await new EncodedPacketSink(track).getPacket(Infinity));
}

/** Copies picture and sound, without re-encoding, into a new MP4 that has none of the old tags. */
export async function writeVideo(source: string, folder: string) {
  const input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF] });
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await isWhole(track))) throw new Problem('file_damaged');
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
    showWarnings: false,
  });
  if (!conversion.isValid || !conversion.utilizedTracks.includes(track)) {
    throw new Problem('video_codec_refused');
  }
  await conversion.execute();
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: wholeSeconds(seconds),
  };
}
