import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FixedControlFontScale } from '@/components/text/FontScaleLimit';
import type { JournalFilter } from '@/domain/journalFilter';

import { FavoriteFilter } from './FavoriteFilter';
import { MoodFilter } from './MoodFilter';
import { RangeFilter } from './RangeFilter';
import { SearchField } from './SearchField';
import { TagFilter } from './TagFilter';
import { TypeFilter } from './TypeFilter';

/** On a narrower screen the star would wrap to a line of its own, so it joins the search field. */
const MIN_WIDTH_FOR_ONE_ROW = 375;

interface FilterBarProps {
  filter: JournalFilter;
  isBusy: boolean;
  /** Receives the changed fields. It must be stable, or each render restarts the search delay. */
  onChange: (changes: JournalFilter) => void;
}

export function FilterBar({ filter, isBusy, onChange }: FilterBarProps) {
  const { text = '', types = [], moodScores = [], tagIds = [], isFavorite = false, range } = filter;
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ONE_ROW;
  const changeText = useCallback((value: string) => onChange({ text: value }), [onChange]);
  const favoriteFilter = (
    <FavoriteFilter isOn={isFavorite} onChange={(value) => onChange({ isFavorite: value })} />
  );
  return (
    <View className="gap-2.5 px-5 pt-2">
      <FixedControlFontScale>
        <View className="flex-row items-center gap-2">
          <SearchField query={text} isBusy={isBusy} onSearch={changeText} />
          {isNarrow && favoriteFilter}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <TypeFilter types={types} onChange={(value) => onChange({ types: value })} />
          <MoodFilter
            moodScores={moodScores}
            onChange={(value) => onChange({ moodScores: value })}
          />
          <TagFilter tagIds={tagIds} onChange={(value) => onChange({ tagIds: value })} />
          {!isNarrow && favoriteFilter}
          {range && <RangeFilter range={range} onRemove={() => onChange({ range: undefined })} />}
        </View>
      </FixedControlFontScale>
    </View>
  );
}
