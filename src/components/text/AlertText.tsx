import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText, type AppTextProps } from './AppText';

/** An error or a notice that a screen reader speaks when it appears or changes. */
export function AlertText({ children, ...textProps }: AppTextProps & { children: string }) {
  useAnnouncement(children);
  return (
    <AppText role="alert" variant="label" color="danger" {...textProps}>
      {children}
    </AppText>
  );
}
