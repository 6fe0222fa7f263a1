export { TagPicker } from './TagPicker';
export const TagsScreen = () => null;
