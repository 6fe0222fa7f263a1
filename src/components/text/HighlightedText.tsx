import { useMemo } from 'react';
import { Text } from 'react-native';

import type { SearchTerms } from '@/domain/search';
import { createExcerptBuilder, splitAtMatches } from '@/domain/searchMatches';
import { createSingleLineExcerpt } from '@/domain/text';
import { useTheme } from '@/theme/ThemeProvider';

import type { AppTextProps } from './AppText';
import { UserText } from './UserText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  searchTerms: SearchTerms;
}

/**
 * The start of the user's text, or the part around its first match with each match highlighted.
 * That part is short and ignores `numberOfLines`, which could hide the match at a large text size.
 */
export function HighlightedText({ text, searchTerms, ...textProps }: HighlightedTextProps) {
  const { colors } = useTheme();
  const segments = useMemo(
    () =>
      searchTerms.length > 0
        ? splitAtMatches(createExcerptBuilder(searchTerms)(text), searchTerms)
        : [],
    [text, searchTerms],
  );
  if (!segments.some(({ isMatch }) => isMatch)) {
    return <UserText {...textProps} text={createSingleLineExcerpt(text)} />;
  }
  return (
    <UserText
      {...textProps}
      text={segments.map((segment) => segment.text).join('')}
      numberOfLines={undefined}
    >
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={{ backgroundColor: colors.moon, color: colors.onMood }}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </UserText>
  );
}
