import type { ComponentProps } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';

/** Keeps the footer above the keyboard: the number pad of iOS has no key that submits or closes it. */
export function KeyboardForm(props: ComponentProps<typeof ScreenScrollWithFooter>) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScreenScrollWithFooter {...props} />
    </KeyboardAvoidingView>
  );
}
