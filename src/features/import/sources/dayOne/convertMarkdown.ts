// Converts line by line, because a CommonMark parser would drop the user's own blank lines, indents
// and numbers. Each pattern stops at the next delimiter or at a fixed length, so the time is linear.

const ESCAPED_PUNCTUATION = /\\([!-/:-@[-`{-~])/g;
const PUNCTUATION = /[!-/:-@[-`{-~]/g;
/** Sanitized text has no NUL, so NUL and a private-use character can stand for a literal one. */
const MASKED_CHARACTER = /\0(.)/g;
const MASK_OFFSET = 0xe000;

const CODE_FENCE = /^\s*```\w*\s*$/;
const HORIZONTAL_RULE = /^ {0,3}(?:-{3,}|\*{3,}|_{3,})\s*$/;
const CODE_SPAN = /`([^`]+)`/g;
const LINK = /!?\[([^[\]]*)\]\(((?:[^()\s[]|\([^()\s]*\))+)(?: "[^"]*")?\)/g;
const BARE_URL = /https?:\/\/[^\s*]+/g;

/** After an ASCII letter or a digit, as in 2*3*4, a delimiter is text. An Arabic prefix can touch one. */
const DOUBLE_DELIMITERS = /(?<![A-Za-z\p{N}]\*?)(\*\*|~~|==)(?=[^\s*~=])(.{1,1000}?)(?<=\S)\1/gu;
const SINGLE_ASTERISKS = /(?<![A-Za-z\p{N}]\*{0,2})\*(?=\S)([^*]+)(?<=\S)\*/gu;
const UNDERSCORES = /(?<![\p{L}\p{N}_])(_{1,3})(?=\S)([^_]+)(?<=\S)\1(?![\p{L}\p{N}_])/gu;

const LINE_PREFIX_REPLACEMENTS = [
  [/^(?: {0,3}>(?: |$))+/, ''],
  [/^#{1,6}(?: +|$)/, ''],
  [/^(\s*)[-*+] \[ \] /, '$1☐ '],
  [/^(\s*)[-*+] \[x\] /i, '$1☑ '],
  [/^(\s*)[-*+] /, '$1• '],
] as const;

function maskPunctuation(text: string): string {
  return text.replace(
    PUNCTUATION,
    (character) => `\0${String.fromCharCode(MASK_OFFSET + character.charCodeAt(0))}`,
  );
}

function unmaskPunctuation(text: string): string {
  return text.replace(MASKED_CHARACTER, (_match, mask: string) =>
    String.fromCharCode(mask.charCodeAt(0) - MASK_OFFSET),
  );
}

function formatLink(_match: string, label: string, url: string): string {
  const isLabelled = label !== '' && unmaskPunctuation(label) !== unmaskPunctuation(url);
  return isLabelled ? `${label} (${url})` : url;
}

function convertLine(line: string): string {
  if (HORIZONTAL_RULE.test(line)) return '———';
  return LINE_PREFIX_REPLACEMENTS.reduce(
    (text, [prefix, replacement]) => text.replace(prefix, replacement),
    line,
  )
    .replace(CODE_SPAN, (_match, code: string) => maskPunctuation(code))
    .replace(LINK, formatLink)
    .replace(BARE_URL, maskPunctuation)
    .replace(DOUBLE_DELIMITERS, '$2')
    .replace(SINGLE_ASTERISKS, '$1')
    .replace(DOUBLE_DELIMITERS, '$2')
    .replace(UNDERSCORES, '$2')
    .trimEnd();
}

/** `markdown` must be sanitized, with \n line endings. A backslash escapes only ASCII punctuation. */
export function convertMarkdown(markdown: string): string {
  const masked = markdown.replace(ESCAPED_PUNCTUATION, (_match, character: string) =>
    maskPunctuation(character),
  );
  const lines: string[] = [];
  let isInCodeBlock = false;
  for (const line of masked.split('\n')) {
    if (CODE_FENCE.test(line)) isInCodeBlock = !isInCodeBlock;
    else lines.push(isInCodeBlock ? line : convertLine(line));
  }
  return unmaskPunctuation(lines.join('\n')).trim();
}
