export { DraftCards } from './DraftCards';
export { EntryEditorScreen } from './EntryEditorScreen';
export { EntryScreen } from './reader/EntryScreen';
