import { TEXT_LIMITS } from '@/domain/records';
import { isWithinLimit } from '@/domain/text';

const MAX_LENGTH = TEXT_LIMITS.entryBody;
/** In order of preference. */
const SEPARATORS = ['\n\n', '\n', ' '];
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function takeFirstPart(text: string): string {
  const longestPart = text.slice(0, MAX_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
  const endIndexes = SEPARATORS.map((separator) => longestPart.lastIndexOf(separator));
  const endIndex = endIndexes.find((index) => index > MAX_LENGTH * 0.9);
  return longestPart.slice(0, endIndex);
}

/** Splits `body` into parts that each fit an entry. Only the white space between them is lost. */
export function splitBody(body: string): string[] {
  const parts: string[] = [];
  let rest = body;
  // A character has at most two code units, so a longer text is not scanned.
  while (rest.length > 2 * MAX_LENGTH || !isWithinLimit(rest, MAX_LENGTH)) {
    const part = takeFirstPart(rest);
    parts.push(part.trimEnd());
    rest = rest.slice(part.length).trimStart();
  }
  return [...parts, rest];
}
