import { TEXT_LIMITS } from '@/domain/records';
import { isValidTagName } from '@/domain/tags';
import { isWithinLimit } from '@/domain/text';
import { memoize } from '@/lib/memoize';

import type { ImportNotice } from '../sources/importSource';

/**
 * Returns a function that places all the text of a record within the app's limits. A title that is
 * too long or stands alone, and a label that cannot be a tag name, go to the body.
 */
export function createTextArranger() {
  const isTagName = memoize(isValidTagName);
  return (title: string, text: string, labels: string[], { hasPhotos = false } = {}) => {
    const hasTitleField =
      (text !== '' || hasPhotos) && isWithinLimit(title, TEXT_LIMITS.entryTitle);
    const untaggedLabels = labels.filter((label) => !isTagName(label));
    const paragraphs = [hasTitleField ? '' : title, text, ...untaggedLabels];
    const body = paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
    return {
      title: hasTitleField ? title : '',
      body,
      tagNames: labels.filter(isTagName),
      untaggedLabels,
      isEntry: hasPhotos || title !== '' || !isWithinLimit(body, TEXT_LIMITS.moodNote),
    };
  };
}

export function listUntaggedNotices(untaggedLabels: string[]): ImportNotice[] {
  if (untaggedLabels.length === 0) return [];
  const values = { limit: TEXT_LIMITS.tagName };
  return [{ messageKey: 'untaggedLabels', severity: 'note', values, quotations: untaggedLabels }];
}
