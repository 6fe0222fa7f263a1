import { Platform, View } from 'react-native';

import {
  detectFirstLetterDirection,
  detectTextDirection,
  splitParagraphs,
  type Direction,
} from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';

import { AppText, type AppTextProps } from './AppText';

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/** Android ignores `writingDirection` and orders a paragraph by its first strong character. */
function getDirectionMark(text: string, direction: Direction): string | null {
  const isNeeded = Platform.OS === 'android' && detectFirstLetterDirection(text) !== direction;
  return isNeeded ? DIRECTION_MARKS[direction] : null;
}

interface UserTextProps extends AppTextProps {
  text: string;
  /** The direction of a `text` without letters. Defaults to that of the language. */
  defaultDirection?: Direction;
}

/** Text that the user wrote, in its own direction. `children`, when given, is a styled `text`. */
export function UserText(props: UserTextProps) {
  const locale = useLocale();
  const { text, children = text, defaultDirection = locale.direction, style, ...textProps } = props;
  const textDirection = detectTextDirection(text);
  const direction = textDirection ?? defaultDirection;
  return (
    <AppText style={[{ direction, writingDirection: direction }, style]} {...textProps}>
      {textDirection && getDirectionMark(text, textDirection)}
      {children}
    </AppText>
  );
}

interface UserParagraphsProps extends Omit<UserTextProps, 'children'> {
  /** A shortcut for touch only: a screen reader reads the paragraphs as plain text. */
  onPressParagraph?: (endIndex: number) => void;
}

/** All of a multi-line `text`, with each paragraph in its own direction. */
export function UserParagraphs({ text, onPressParagraph, ...textProps }: UserParagraphsProps) {
  const defaultDirection = detectTextDirection(text) ?? undefined;
  return (
    <View>
      {splitParagraphs(text).map((paragraph) => (
        <UserText
          key={paragraph.endIndex}
          role="none"
          suppressHighlighting
          text={paragraph.text}
          defaultDirection={defaultDirection}
          className={paragraph.hasGapBefore ? 'pt-3' : ''}
          onPress={onPressParagraph && (() => onPressParagraph(paragraph.endIndex))}
          {...textProps}
        />
      ))}
    </View>
  );
}
