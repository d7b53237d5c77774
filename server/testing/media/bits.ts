// Just enough of a video bitstream writer to store raw pixels, since no encoder is at hand.

export const fixed = (count, value) => value.toString(2).padStart(count, '0');

/** The variable-length number of H.264 and HEVC headers. */
export const golomb = (value) => fixed(2 * (value + 1).toString(2).length - 1, value + 1);

/** Text of 0s and 1s as bytes, filled up with zeros. */
export const bytesOf = (...bits) =>
  Buffer.from(
    bits
      .join('')
      .match(/.{1,8}/g)
      .map((byte) => parseInt(byte.padEnd(8, '0'), 2)),
  );

/** A header, with the escape that keeps start codes out of it. */
export const unit = (...bits) =>
  Buffer.from(
    bytesOf(...bits, '1')
      .toString('latin1')
      .replace(/\0\0(?=[\0-\x03])/g, '\0\0\x03'),
    'latin1',
  );

export const uint = (size, value) => bytesOf(fixed(8 * size, value));

export const sized = (size, ...parts) => {
  const content = Buffer.concat(parts);
  return Buffer.concat([uint(size, content.length), content]);
};
