import { TEXT_LIMITS } from '@/domain/records';
import { isValidTagName } from '@/domain/tags';
import { countCharacters } from '@/domain/text';

interface DaylioText {
  title: string;
  note: string;
  activities: string[];
}

/**
 * Places all the text of a row within the app's limits. A title that is too long or stands alone,
 * and an activity that cannot be a tag name, go to the body.
 */
export function arrangeDaylioText({ title, note, activities }: DaylioText) {
  const hasTitleField = note !== '' && countCharacters(title) <= TEXT_LIMITS.entryTitle;
  const untaggedActivities = activities.filter((activity) => !isValidTagName(activity));
  const paragraphs = [hasTitleField ? '' : title, note, ...untaggedActivities];
  const body = paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
  return {
    title: hasTitleField ? title : '',
    body,
    tagNames: activities.filter((activity) => !untaggedActivities.includes(activity)),
    untaggedActivities,
    isEntry: title !== '' || countCharacters(body) > TEXT_LIMITS.moodNote,
  };
}
