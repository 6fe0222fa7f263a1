import { View } from 'react-native';

import { useTagsById } from '@/hooks/useTags';

import { AppText } from '../text/AppText';

/** The tags of a record, read-only. */
export function TagPills({ tagIds }: { tagIds: string[] }) {
  const tags = useTagsById(tagIds);
  if (tags.length === 0) return null;
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {tags.map((tag) => (
        <View
          key={tag.id}
          className="max-w-full flex-row items-center gap-1 rounded-full bg-surfaceMuted px-2.5 py-0.5"
        >
          {tag.emoji ? (
            <AppText aria-hidden variant="caption">
              {tag.emoji}
            </AppText>
          ) : null}
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {tag.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}
