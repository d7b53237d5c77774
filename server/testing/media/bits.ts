// Just enough of a video bitstream writer to store raw pixels, since no encoder is at hand.

export const fixed = (count: number, value: number) => value.toString(2).padStart(count, '0');

/** The variable-length number of H.264 and HEVC headers. */
export const golomb = (value: number) => fixed(2 * (value + 1).toString(2).length - 1, value + 1);

/** Text of 0s and 1s as bytes, filled up with zeros. */
export const bytesOf = (...bits: string[]) =>
  Buffer.from(
    Array.from(bits.join('').matchAll(/.{1,8}/g), ([byte]) => parseInt(byte.padEnd(8, '0'), 2)),
  );

/** A header, with the escape that keeps start codes out of it. */
export const unit = (...bits: string[]) =>
  Buffer.from(
    bytesOf(...bits, '1')
      .toString('latin1')
      .replace(/\0\0(?=[\0-\x03])/g, '\0\0\x03'),
    'latin1',
  );

export const uint = (size: number, value: number) => bytesOf(fixed(8 * size, value));

export const sized = (size: number, ...parts: Buffer[]) => {
  const content = Buffer.concat(parts);
  return Buffer.concat([uint(size, content.length), content]);
};
