import type { TFunction } from 'i18next';

import { splitIntoGroups } from '@/domain/recoveryKey';
import type { Direction } from '@/domain/text';

const STYLESHEET = `
  body { font: 14pt/1.7 system-ui, sans-serif; margin: 48pt; }
  ol { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12pt; margin: 28pt 0; padding: 0; }
  li { border: 1pt solid; border-radius: 10pt; list-style: none; padding: 8pt; text-align: center; }
  small { display: block; font-size: 10pt; }
  b { font: bold 24pt monospace; }
`;

/** The page for the printer. It holds only catalog text and digits, so nothing needs escaping. */
export function buildKeyPage(recoveryKey: string, t: TFunction, direction: Direction): string {
  const groups = splitIntoGroups(recoveryKey).map(
    (group, index) =>
      `<li><small>${t('backup.key.group', { number: index + 1 })}</small><b>${group}</b></li>`,
  );
  return `<!doctype html>
    <html dir="${direction}">
      <head><meta charset="utf-8"><style>${STYLESHEET}</style></head>
      <body>
        <h1>${t('backup.key.title')}</h1>
        <p>${t('backup.key.page.purpose')}</p>
        <ol dir="ltr">${groups.join('')}</ol>
        <p>${t('backup.key.page.instructions')}</p>
      </body>
    </html>`;
}
