import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/artwork/Icon';
import { Sky } from '@/components/artwork/Sky';
import { AppText } from '@/components/text/AppText';
import type { BackupCounts } from '@/domain/backupRecord';
import { useTheme } from '@/theme/ThemeProvider';

import { useCountsText } from './useCountsText';

interface SkyCardProps {
  /** Without an icon, a spinner is shown. */
  icon: IconName | null;
  title: string;
  children: ReactNode;
}

export function SkyCard({ icon, title, children }: SkyCardProps) {
  const { colors } = useTheme();
  return (
    <View className="overflow-hidden rounded-card border border-border">
      <Sky duneHeight={28} />
      <View className="items-center px-5 pb-9 pt-5">
        <View className="h-16 w-16 items-center justify-center rounded-[20px] bg-skyControl">
          {icon ? (
            <Icon name={icon} size={32} color="moon" />
          ) : (
            <ActivityIndicator color={colors.moon} />
          )}
        </View>
        <AppText role="heading" variant="title" color="onSky" align="center" className="pt-1">
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function SkyCardLine({ text }: { text: string }) {
  return (
    <AppText
      variant="label"
      font="sans"
      color="onSky"
      align="center"
      className="max-w-[280px] self-center"
    >
      {text}
    </AppText>
  );
}

export function CountsLine({ counts }: { counts: BackupCounts }) {
  return <SkyCardLine text={useCountsText(counts)} />;
}
