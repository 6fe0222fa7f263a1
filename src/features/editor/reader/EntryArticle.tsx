import { ScrollView } from 'react-native';

import { TagPills } from '@/components/records/TagPills';
import { UserParagraphs, UserText } from '@/components/text/UserText';
import type { Entry } from '@/domain/records';
import { PhotoCollage } from '@/features/photos';

import { EntryHeading } from './EntryHeading';

interface EntryArticleProps {
  entry: Entry;
  /** Receives the index in the body at which editing should start. */
  onPressText: (caretIndex: number) => void;
}

export function EntryArticle({ entry, onPressText }: EntryArticleProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="w-full max-w-2xl gap-4 self-center px-5 pb-8 pt-1"
    >
      <EntryHeading entry={entry} />
      <PhotoCollage photoIds={entry.photoIds} />
      {entry.title ? (
        <UserText
          role="heading"
          variant="title"
          suppressHighlighting
          text={entry.title}
          className="-mb-2"
          onPress={() => onPressText(0)}
        />
      ) : null}
      <UserParagraphs variant="journal" text={entry.body} onPressParagraph={onPressText} />
      <TagPills tagIds={entry.tagIds} />
    </ScrollView>
  );
}
