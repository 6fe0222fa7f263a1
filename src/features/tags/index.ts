export { TagChips } from './TagChips';
export { TagPicker, type TagPickerHandle } from './TagPicker';
export { TagsScreen } from './TagsScreen';
