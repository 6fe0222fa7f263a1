import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/services/ServicesContext';

import { Card } from './Card';
import { DividedList } from './DividedList';
import { Icon, type IconName } from '../artwork/Icon';
import { IconBadge } from '../artwork/IconBadge';
import { SwitchIndicator } from '../controls/SwitchIndicator';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface RowProps {
  icon: IconName;
  label: string;
  description?: string;
}

function RowLabel({ icon, label, description, value }: RowProps & { value?: string }) {
  // Large text needs the badge's width to keep its words whole.
  const hasBadge = !useHasLargeText();
  return (
    <>
      {hasBadge && <IconBadge icon={icon} size={32} />}
      <View className="flex-1">
        <AppText>{label}</AppText>
        {value ? (
          <AppText variant="label" font="sans" color="textSubtle">
            {value}
          </AppText>
        ) : null}
        {description ? (
          <AppText variant="caption" color="textSubtle">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export function SettingsRow({
  value,
  onPress,
  ...rowProps
}: RowProps & { value?: string; onPress: () => void }) {
  const isStacked = useHasLargeText();
  return (
    <Touchable onPress={onPress} className={ROW_CLASS_NAME}>
      <RowLabel {...rowProps} value={isStacked ? value : undefined} />
      {value && !isStacked ? (
        <AppText variant="label" font="sans" color="textSubtle" align="end" className="max-w-[40%]">
          {value}
        </AppText>
      ) : null}
      <Icon name="chevron-forward" size={16} color="textSubtle" />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { haptics } = useServices();

  function toggleSwitch() {
    haptics.play('selection');
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={toggleSwitch} className={ROW_CLASS_NAME}>
      <RowLabel {...rowProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

export function SectionLabel({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="textSubtle" className="pt-1">
      {title}
    </AppText>
  );
}

export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title ? <SectionLabel title={title} /> : null}
      <Card className="px-4">
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}
