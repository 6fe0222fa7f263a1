export { DifferingVersionsSwitch } from './DifferingVersionsSwitch';
export { DoneStep } from './DoneStep';
export { Footnote } from './Footnote';
export { ImportScreen } from './ImportScreen';
export { SkippedAppearanceNote } from './SkippedAppearanceNote';
export { SummaryCard } from './SummaryCard';
