export const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,';

const MARKER_PREFIX = 0xff;
const MARKERS = {
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
};

/** The application segments that a decoder needs for correct colors, by their first bytes. */
const COLOR_SEGMENT_SIGNATURES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];
const SEGMENT_HEADER_BYTE_COUNT = 4;

/** Returns the offset of the first marker after the entropy-coded data at `offset`, or -1. */
function findScanEnd(bytes: Uint8Array, offset: number): number {
  let index = bytes.indexOf(MARKER_PREFIX, offset);
  while (index >= 0) {
    const nextByte = bytes[index + 1] ?? 0;
    const isRestart = nextByte >= MARKERS.firstRestart && nextByte <= MARKERS.lastRestart;
    if (nextByte !== 0 && !isRestart) break;
    index = bytes.indexOf(MARKER_PREFIX, index + 2);
  }
  return index;
}

/** Returns the segments up to the end-of-image marker, or null unless `bytes` is a whole JPEG. */
function splitSegments(bytes: Uint8Array): Uint8Array[] | null {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== MARKERS.startOfImage) return null;
  const segments = [bytes.subarray(0, 2)];
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX) {
    const [, marker, highByte = 0, lowByte = 0] = bytes.subarray(
      offset,
      offset + SEGMENT_HEADER_BYTE_COUNT,
    );
    if (marker === MARKERS.endOfImage) return [...segments, bytes.subarray(offset, offset + 2)];
    const payloadEnd = offset + 2 + highByte * 256 + lowByte;
    const segmentEnd = marker === MARKERS.startOfScan ? findScanEnd(bytes, payloadEnd) : payloadEnd;
    segments.push(bytes.subarray(offset, segmentEnd));
    offset = segmentEnd;
  }
  return null;
}

/** Every marker from the first application marker up is an application segment or a comment. */
function isMetadata(segment: Uint8Array): boolean {
  if ((segment[1] ?? 0) < MARKERS.firstApplication) return false;
  const payloadStart = String.fromCharCode(...segment.subarray(SEGMENT_HEADER_BYTE_COUNT, 20));
  return !COLOR_SEGMENT_SIGNATURES.some((signature) => payloadStart.startsWith(signature));
}

function countBytes(segments: Uint8Array[]): number {
  return segments.reduce((byteCount, segment) => byteCount + segment.length, 0);
}

/** Whether `bytes` is a whole JPEG that `removeJpegMetadata` would leave unchanged. */
export function isJpegWithoutMetadata(bytes: Uint8Array): boolean {
  const segments = splitSegments(bytes);
  return segments !== null && !segments.some(isMetadata) && countBytes(segments) === bytes.length;
}

/** Removes EXIF, XMP, IPTC, comments and trailing data. Throws unless `jpeg` is a whole JPEG. */
export function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const segments = splitSegments(jpeg)?.filter((segment) => !isMetadata(segment));
  if (!segments) throw new Error(`The ${jpeg.length} bytes of jpeg are not a whole JPEG.`);
  const result = new Uint8Array(countBytes(segments));
  let offset = 0;
  for (const segment of segments) {
    result.set(segment, offset);
    offset += segment.length;
  }
  return result;
}
