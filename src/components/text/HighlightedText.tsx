import { Text } from 'react-native';

import type { SearchTerms } from '@/domain/search';
import { splitAtMatches } from '@/domain/searchMatches';
import { useTheme } from '@/theme/ThemeProvider';

import type { AppTextProps } from './AppText';
import { UserText } from './UserText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  searchTerms: SearchTerms;
}

/** The user's text, with each word that matches `searchTerms` highlighted. */
export function HighlightedText({ searchTerms, ...textProps }: HighlightedTextProps) {
  const { colors } = useTheme();
  if (searchTerms.length === 0) return <UserText {...textProps} />;
  return (
    <UserText {...textProps}>
      {splitAtMatches(textProps.text, searchTerms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={{ backgroundColor: colors.moon, color: colors.onMood }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </UserText>
  );
}
