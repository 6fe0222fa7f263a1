import { detectTextDirection } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';

import { AppText, type AppTextProps } from './AppText';

interface UserTextProps extends AppTextProps {
  text: string;
}

/** Text that the user wrote, in its own direction. `children`, when given, is a styled `text`. */
export function UserText({ text, children = text, style, ...textProps }: UserTextProps) {
  const locale = useLocale();
  const direction = detectTextDirection(text) ?? locale.direction;
  return (
    <AppText style={[{ direction, writingDirection: direction }, style]} {...textProps}>
      {children}
    </AppText>
  );
}
