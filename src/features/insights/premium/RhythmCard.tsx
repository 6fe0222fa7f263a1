import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { DAYS_PER_WEEK } from '@/domain/day';
import {
  calculateMeanScore,
  DAY_PARTS,
  MIN_CHART_LOG_COUNT,
  type DayPart,
  type Rhythm,
  type RhythmCell,
  type RhythmPattern,
} from '@/domain/insights';
import { roundMoodScore } from '@/domain/records';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { CardHeading } from '../CardHeading';

/** A narrower window needs smaller faces and labels for its eight columns. */
const MIN_WIDTH_FOR_REGULAR_GRID = 375;
const GRID_SIZES = { regular: { face: 28, font: 12 }, narrow: { face: 24, font: 10 } };
const SPARSE_FACE_SCALE = 0.64;

function useGridSize() {
  const isRegular = useWindowDimensions().width >= MIN_WIDTH_FOR_REGULAR_GRID;
  return GRID_SIZES[isRegular ? 'regular' : 'narrow'];
}

const isSparse = (cell: RhythmCell) => cell.logCount < MIN_CHART_LOG_COUNT;
const getCellScore = (cell: RhythmCell) => roundMoodScore(calculateMeanScore(cell));

function GridLabel({ text, align }: { text: string; align: 'start' | 'center' }) {
  const { font } = useGridSize();
  return (
    <AppText
      variant="caption"
      color="textSubtle"
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      style={{ fontSize: font }}
    >
      {text}
    </AppText>
  );
}

function CellFace({ cell }: { cell: RhythmCell | undefined }) {
  const { face } = useGridSize();
  return (
    <View className="flex-1 items-center justify-center" style={{ height: face }}>
      {cell ? (
        <MoodFace
          score={getCellScore(cell)}
          size={isSparse(cell) ? face * SPARSE_FACE_SCALE : face}
        />
      ) : (
        <View className="aspect-square h-full rounded-[10px] bg-surfaceMuted opacity-60" />
      )}
    </View>
  );
}

interface DayPartRowProps {
  dayPart: DayPart;
  weekdayIndexes: number[];
  cells: RhythmCell[];
}

function DayPartRow({ dayPart, weekdayIndexes, cells }: DayPartRowProps) {
  const { t } = useTranslation();
  const { formatList, formatWeekday } = useLocale();
  const isStacked = useHasLargeText();
  const name = t(`insights.rhythm.dayParts.${dayPart}`);
  const rowCells = weekdayIndexes.map((weekdayIndex) =>
    cells.find((cell) => cell.weekdayIndex === weekdayIndex && cell.dayPart === dayPart),
  );
  const spokenCells = rowCells
    .filter((cell) => cell !== undefined)
    .map(
      (cell) => `${formatWeekday(cell.weekdayIndex)} ${t(`common.moods.${getCellScore(cell)}`)}`,
    );
  const spokenRow = formatList(spokenCells) || t('insights.logCount', { count: 0 });

  return (
    <View accessible role="img" aria-label={`${name}: ${spokenRow}`}>
      {isStacked && (
        <AppText variant="caption" color="textSubtle">
          {name}
        </AppText>
      )}
      <View className="flex-row items-center">
        {!isStacked && (
          <View className="w-[19%]">
            <GridLabel text={name} align="start" />
          </View>
        )}
        {rowCells.map((cell, columnIndex) => (
          <CellFace key={columnIndex} cell={cell} />
        ))}
      </View>
    </View>
  );
}

export function RhythmCard({ rhythm }: { rhythm: Rhythm }) {
  const { t } = useTranslation();
  const { formatWeekday } = useLocale();
  const isStacked = useHasLargeText();
  const firstWeekdayIndex = useServices().deviceLocale.getFirstWeekdayIndex();
  const weekdayIndexes = Array.from(
    { length: DAYS_PER_WEEK },
    (_, columnIndex) => (firstWeekdayIndex + columnIndex) % DAYS_PER_WEEK,
  );

  function describePattern(pattern: RhythmPattern): string {
    const sign = pattern.difference > 0 ? 'better' : 'lower';
    return 'dayPart' in pattern
      ? t(`insights.rhythm.dayPartSentences.${sign}`, {
          time: t(`insights.rhythm.times.${pattern.dayPart}`),
        })
      : t(`insights.rhythm.weekdaySentences.${sign}`, {
          weekday: formatWeekday(pattern.weekdayIndex),
        });
  }
  const [sentence = t('insights.noPattern'), secondSentence] = rhythm.patterns.map(describePattern);

  return (
    <Card className="gap-1.5 p-4">
      <View>
        <CardHeading subject={t('insights.rhythm.title')} sentence={sentence} />
        {secondSentence && <AppText color="textMuted">{secondSentence}</AppText>}
      </View>
      <View aria-hidden className="flex-row pt-1">
        {!isStacked && <View className="w-[19%]" />}
        {weekdayIndexes.map((weekdayIndex) => (
          <View key={weekdayIndex} className="flex-1">
            <GridLabel text={formatWeekday(weekdayIndex, 'short')} align="center" />
          </View>
        ))}
      </View>
      {DAY_PARTS.map((dayPart) => (
        <DayPartRow
          key={dayPart}
          dayPart={dayPart}
          weekdayIndexes={weekdayIndexes}
          cells={rhythm.cells}
        />
      ))}
      {rhythm.cells.some(isSparse) && (
        <AppText variant="caption" color="textSubtle" className="pt-1">
          {t('insights.rhythm.legend', { minimum: MIN_CHART_LOG_COUNT })}
        </AppText>
      )}
    </Card>
  );
}
