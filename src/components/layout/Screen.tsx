import type { ComponentPropsWithRef, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/hooks/navigation';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';
import { FixedControlFontScale } from '../text/FontScaleLimit';

interface ScreenLayoutProps {
  title: string;
  /** A control at the end edge of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** A tab's screen, under a large title. */
export function TabScreen({ title, action, children }: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-5 pb-1 pt-2">
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          // It is already twice the size of body text, and shares its line with `action`.
          maxFontSizeMultiplier={1}
          className="flex-1"
        >
          {title}
        </AppText>
        <FixedControlFontScale>{action}</FixedControlFontScale>
      </View>
      {children}
    </View>
  );
}

interface StackScreenProps extends ScreenLayoutProps {
  /** An editor has a close button in place of the back button. */
  isEditor?: boolean;
}

/** A screen above the tabs. */
export function StackScreen(props: StackScreenProps) {
  const navigation = useAppNavigation();
  return <TitledScreen {...props} onBack={() => navigation.goBack()} />;
}

/** The layout of a `StackScreen`, which also works outside the navigator. */
export function TitledScreen(props: StackScreenProps & { onBack: () => void }) {
  const { title, action, isEditor = false, onBack, children } = props;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isEditor ? 0 : insets.bottom }}
    >
      <View className="min-h-[60px] flex-row items-center gap-2 pe-4 ps-2">
        <View className="min-w-11 grow basis-0 items-start">
          <IconButton
            icon={isEditor ? 'close' : 'chevron-back'}
            label={t(isEditor ? 'common.close' : 'common.back')}
            onPress={onBack}
          />
        </View>
        <AppText
          role="heading"
          variant="headline"
          align="center"
          className="max-w-[56%] shrink"
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {title}
        </AppText>
        {/* With large text, the title leaves the centre to make room for `action`. */}
        <View
          className={`min-w-11 grow flex-row items-center justify-end ${hasLargeText && action ? 'basis-auto' : 'basis-0'}`}
        >
          <FixedControlFontScale>{action}</FixedControlFontScale>
        </View>
      </View>
      {children}
    </View>
  );
}

/** The scrolling content of a screen, with the standard gutter and gap. */
export function ScreenScroll(scrollProps: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 px-5 pb-6 pt-2"
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}
