export { TagChips } from './TagChips';
export { TagPicker, type TagPickerHandle } from './TagPicker';
export { TagsScreen } from './TagsScreen';
export { TagSheet } from './TagSheet';
export { useStarterTagSync } from './useStarterTagSync';
export { useTagPreload } from './useTagUsage';
