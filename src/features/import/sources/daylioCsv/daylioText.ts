import { TEXT_LIMITS } from '@/domain/records';
import { isValidTagName } from '@/domain/tags';
import { isWithinLimit } from '@/domain/text';
import { memoize } from '@/lib/memoize';

interface DaylioText {
  title: string;
  note: string;
  activities: string[];
}

/**
 * Returns a function that places all the text of a row within the app's limits. A title that is too
 * long or stands alone, and an activity that cannot be a tag name, go to the body.
 */
export function createTextArranger() {
  const isTagName = memoize(isValidTagName);
  return ({ title, note, activities }: DaylioText) => {
    const hasTitleField = note !== '' && isWithinLimit(title, TEXT_LIMITS.entryTitle);
    const untaggedActivities = activities.filter((activity) => !isTagName(activity));
    const paragraphs = [hasTitleField ? '' : title, note, ...untaggedActivities];
    const body = paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
    return {
      title: hasTitleField ? title : '',
      body,
      tagNames: activities.filter(isTagName),
      untaggedActivities,
      isEntry: title !== '' || !isWithinLimit(body, TEXT_LIMITS.moodNote),
    };
  };
}
