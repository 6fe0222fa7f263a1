export { DraftCards } from './DraftCards';
export { EntryEditorScreen } from './EntryEditorScreen';
