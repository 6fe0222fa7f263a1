import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/artwork/Icon';
import { Mark } from '@/components/artwork/Mark';
import { Sky } from '@/components/artwork/Sky';
import { IconButton } from '@/components/controls/IconButton';
import { AlertText } from '@/components/text/AlertText';
import { AppText } from '@/components/text/AppText';
import { FooterFontScale } from '@/components/text/FontScaleLimit';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export interface StepProgress {
  stepIndex: number;
  stepCount: number;
}

function StepIndicator({ stepIndex, stepCount }: StepProgress) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      className="flex-row justify-center gap-1.5 pt-1"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index === stepIndex ? 'w-6 bg-primary' : 'w-3 bg-border'}`}
        />
      ))}
    </View>
  );
}

interface StepLayoutProps {
  /** Without an icon, the app mark is shown. */
  icon?: IconName;
  title: string;
  subtitle: string;
  progress: StepProgress;
  onBack?: () => void;
  /** Drawn above the actions, where a short screen shows it without scrolling. */
  errorMessage?: string | null;
  /** Scrolls to the end whenever the height of the content changes. */
  showsContentEnd?: boolean;
  actions: ReactNode;
  children: ReactNode;
}

export function StepLayout(props: StepLayoutProps) {
  const { icon, title, subtitle, progress, onBack, actions, children } = props;
  const { errorMessage, showsContentEnd = false } = props;
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const artworkSize = isCompact ? 56 : 96;
  const duneHeight = isCompact ? 44 : 100;
  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <ScrollView
        ref={scrollViewRef}
        contentContainerClassName="grow"
        bounces={false}
        onContentSizeChange={() => {
          if (showsContentEnd) scrollViewRef.current?.scrollToEnd({ animated: false });
        }}
      >
        <View
          className="grow items-center justify-center gap-1 px-6"
          style={{ paddingTop: insets.top + 16, paddingBottom: duneHeight }}
        >
          <Sky duneHeight={duneHeight} hasStars hasForeground />
          {icon ? (
            <View
              className="items-center justify-center bg-skyControl"
              style={{ width: artworkSize, height: artworkSize, borderRadius: artworkSize / 4 }}
            >
              <Icon name={icon} size={artworkSize / 2} color="moon" />
            </View>
          ) : (
            <Mark size={artworkSize} isOnSky />
          )}
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onSky"
            align="center"
          >
            {title}
          </AppText>
          <AppText color="onSky" align="center">
            {subtitle}
          </AppText>
        </View>
        <View className={`px-6 ${isCompact ? 'gap-3 py-3' : 'min-h-52 gap-4 py-6'}`}>
          {children}
        </View>
        {onBack && (
          <View className="absolute start-2" style={{ top: insets.top + 8 }}>
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              color="onSky"
              onPress={onBack}
            />
          </View>
        )}
      </ScrollView>
      <View className="gap-3 px-6 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
        <FooterFontScale>
          {errorMessage ? <AlertText align="center">{errorMessage}</AlertText> : null}
          {actions}
        </FooterFontScale>
        <StepIndicator {...progress} />
      </View>
    </View>
  );
}
