import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '@/components/artwork/Sky';
import { IconButton } from '@/components/controls/IconButton';
import { FooterFontScale } from '@/components/text/FontScaleLimit';

import { useIsDisguised } from './DisguiseContext';

interface KeypadScreenProps {
  onBack?: () => void;
  /** Follows `children`, and stays visible when they have to scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The full-screen background of every keypad: the sky, or a plain surface while disguised. */
export function KeypadScreen({ onBack, footer, children }: KeypadScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDisguised = useIsDisguised();
  return (
    <View
      className={`flex-1 ${isDisguised ? 'bg-disguise' : 'bg-skyTop'}`}
      style={{ paddingTop: insets.top }}
    >
      <StatusBar style="light" />
      {!isDisguised && <Sky duneHeight={insets.bottom + 44} hasStars />}
      <View
        className="flex-1 justify-center gap-2"
        // Text would be unreadable over the sunlit dunes.
        style={{ marginBottom: insets.bottom + 32 }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="items-center gap-2 px-5"
          style={{ flexGrow: 0 }}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View className="items-center px-5">
            <FooterFontScale>{footer}</FooterFontScale>
          </View>
        ) : null}
      </View>
      {onBack && (
        <View className="absolute start-2" style={{ top: insets.top + 8 }}>
          <IconButton icon="chevron-back" label={t('common.back')} color="onSky" onPress={onBack} />
        </View>
      )}
    </View>
  );
}
