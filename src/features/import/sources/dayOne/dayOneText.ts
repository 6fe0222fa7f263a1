import { z } from 'zod';

import { sanitizeText } from '@/domain/text';

import { convertMarkdown } from './convertMarkdown';

/** A photo's link has two slashes and no kind. Others are like dayone-moment:/video/ID. */
const MEDIA_LINK = /!\[[^[\]]*\]\(dayone-moment:\/(\w*)\/([^()\s]*)\)/g;
/** Takes the blank lines after a line of links, so that removing it leaves no wider gap. */
const MEDIA_LINE = new RegExp(`^(?:${MEDIA_LINK.source}[ \\t]*)+(?:\\n+|$)`, 'gm');
const MEDIA_LINK_BEFORE_WORD = new RegExp(`(?<=\\S)${MEDIA_LINK.source}(?=[\\p{L}\\p{N}])`, 'gu');
const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
const TITLE_PREFIX = '# ';

const richTextSchema = z.object({
  contents: z.array(
    z.object({
      text: z.string().default(''),
      attributes: z
        .object({ line: z.object({ header: z.number() }) })
        .nullable()
        .catch(null),
    }),
  ),
});

interface EntryText {
  title: string;
  text: string;
}

export interface MediaLink {
  /** Empty for a photo. */
  kind: string;
  identifier: string;
}

export function listMediaLinks(markdown: string): MediaLink[] {
  return [...markdown.matchAll(MEDIA_LINK)].map(([, kind = '', identifier = '']) => ({
    kind,
    identifier,
  }));
}

function normalizeText(text: string): string {
  return sanitizeText(text).replace(LINE_BREAK, '\n');
}

function splitTitle(text: string, hasTitle: boolean): EntryText {
  if (!hasTitle) return { title: '', text };
  const [title = ''] = text.split('\n', 1);
  return { title: title.trim(), text: text.slice(title.length).trim() };
}

function parseMarkdown(markdown: string): EntryText {
  const source = normalizeText(markdown)
    .replace(MEDIA_LINE, '')
    .replace(MEDIA_LINK_BEFORE_WORD, ' ')
    .replace(MEDIA_LINK, '')
    .trim();
  const { title, text } = splitTitle(source, source.startsWith(TITLE_PREFIX));
  return { title: convertMarkdown(title), text: convertMarkdown(text) };
}

function parseRichText(json: string): EntryText | null {
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    return null;
  }
  const runs = richTextSchema.safeParse(document).data?.contents.filter(({ text }) => text !== '');
  if (!runs) return null;
  const text = normalizeText(runs.map((run) => run.text).join('')).trim();
  return splitTitle(text, runs[0]?.attributes?.line.header === 1);
}

/** `richText` repeats `markdown`, so it is read only when `markdown` has no words. */
export function parseEntryText(markdown: string, richText: string | undefined): EntryText {
  const entryText = parseMarkdown(markdown);
  const hasWords = entryText.title !== '' || entryText.text !== '';
  return hasWords || !richText ? entryText : (parseRichText(richText) ?? entryText);
}
