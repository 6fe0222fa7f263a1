const SLICE_LENGTH = 1_000;
const MAX_BMP_CODE_POINT = 0xffff;

/**
 * `String.prototype.normalize` in linear time. It sorts each run of combining marks in quadratic
 * time, so a long `text` is normalized in slices, and marks are not reordered across two slices.
 */
export function normalizeUnicode(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
  let normalizedText = '';
  for (let start = 0; start < text.length;) {
    const lastIndex = start + SLICE_LENGTH - 1;
    const isSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > MAX_BMP_CODE_POINT;
    const end = lastIndex + (isSurrogatePair ? 2 : 1);
    normalizedText += text.slice(start, end).normalize(form);
    start = end;
  }
  return normalizedText;
}
