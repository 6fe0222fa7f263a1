import { useWindowDimensions, View } from 'react-native';

import { Moon } from '@/components/artwork/Moon';
import { Sky } from '@/components/artwork/Sky';
import { AppText } from '@/components/text/AppText';
import { FixedControlFontScale } from '@/components/text/FontScaleLimit';
import type { DayKey } from '@/domain/day';
import { LockNowButton } from '@/features/lock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { TEXT_STYLES } from '@/theme/typography';

import { Greeting } from './Greeting';
import { StreakPill } from './StreakPill';

const HORIZONTAL_SPACING = 48;

/** The height of the header below the dates, so that the glow is never behind them. */
const HORIZON_HEIGHT = 114;

/** The mean glyph width of the display font, as a fraction of its size. */
const GLYPH_WIDTH_RATIO = { ar: 0.45, en: 0.58 };

export function TodayHeader({ today }: { today: DayKey }) {
  const { formatDatePair, getHijriDate, language } = useLocale();
  const { width } = useWindowDimensions();
  const [primaryDate, secondaryDate] = formatDatePair(today, { hasWeekday: true });

  // A long month name shrinks to stay on one line beside the moon. Large text takes the moon's space.
  const hasMoon = !useHasLargeText();
  const moonSize = width < 360 ? 64 : 92;
  const textWidth = width - HORIZONTAL_SPACING - (hasMoon ? moonSize : 0);
  const fittingFontSize = textWidth / (primaryDate.length * GLYPH_WIDTH_RATIO[language]);
  const fontSize = Math.min(TEXT_STYLES.display.fontSize, Math.floor(fittingFontSize));

  return (
    <View className="gap-2.5 px-5 pb-[60px] pt-3">
      <Sky duneHeight={72} horizonHeight={HORIZON_HEIGHT} hasForeground />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Greeting today={today} />
          <AppText
            role="heading"
            variant="display"
            color="onSky"
            maxFontSizeMultiplier={1}
            style={{ fontSize }}
          >
            {primaryDate}
          </AppText>
          <AppText color="onSkyMuted">{secondaryDate}</AppText>
        </View>
        {hasMoon && <Moon hijriDayOfMonth={getHijriDate(today).day} size={moonSize} />}
      </View>
      <View className="-me-1 flex-row items-center justify-between gap-2">
        <View className="shrink">
          <FixedControlFontScale>
            <StreakPill today={today} />
          </FixedControlFontScale>
        </View>
        <LockNowButton />
      </View>
    </View>
  );
}
