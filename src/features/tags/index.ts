export { TagPicker } from './TagPicker';
export { TagsScreen } from './TagsScreen';
