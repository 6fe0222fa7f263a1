export { MoodCard } from './MoodCard';
export { MoodLogSheet } from './MoodLogSheet';
export { MoodSelector } from './MoodSelector';
