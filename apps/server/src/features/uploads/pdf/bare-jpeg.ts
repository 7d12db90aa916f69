const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const COMMENT = 0xfe;

/** Of the application segments, only JFIF's and Adobe's say how to read the colours. */
const isNote = (marker: number): boolean =>
  marker === COMMENT || (marker > 0xe0 && marker <= 0xef && marker !== 0xee);

/** The same picture without EXIF, XMP, comments or what a phone appends. It is not compressed again. */
export function bareJpeg(jpeg: Buffer): Buffer {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (at + 4 <= jpeg.length && jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN) {
    const marker = jpeg.readUInt8(at + 1);
    const isPadding = marker === 0xff;
    const end = at + (isPadding ? 1 : 2 + jpeg.readUInt16BE(at + 2));
    if (!isPadding && !isNote(marker)) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  const end = jpeg.indexOf(END_OF_IMAGE, at);
  return Buffer.concat([...kept, jpeg.subarray(at, end < 0 ? undefined : end + END_OF_IMAGE.length)]);
}
