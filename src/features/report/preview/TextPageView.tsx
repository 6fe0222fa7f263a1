import { View } from 'react-native';

import { UserText } from '@/components/text/UserText';

import { BarList } from './BarList';
import { PaperSection, PaperText, usePaperLocale } from './Paper';
import type { NoteRow, TextPage } from '../buildTextPage';

function Remark({ text }: { text: string | null }) {
  return text ? <PaperText color="textSubtle">{text}</PaperText> : null;
}

function Note({ dates, mood, text }: NoteRow) {
  const { direction } = usePaperLocale();
  return (
    <View accessible className="mt-1.5 border-t border-border pt-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <PaperText color="textSubtle">{dates}</PaperText>
        <PaperText font="sansMedium">{mood}</PaperText>
      </View>
      <UserText text={text} defaultDirection={direction} />
    </View>
  );
}

export function TextPageView({ page: { tagGroups, notes } }: { page: TextPage }) {
  return (
    <>
      {tagGroups.map(({ title, bars, remark }) => (
        <PaperSection key={title} title={title}>
          <BarList bars={bars} />
          <Remark text={remark} />
        </PaperSection>
      ))}
      {notes && (
        <PaperSection title={notes.title}>
          <Remark text={notes.remark} />
          {notes.rows.map((row, index) => (
            <Note key={index} {...row} />
          ))}
        </PaperSection>
      )}
    </>
  );
}
