export { DayMoodCard } from './DayMoodCard';
export { MoodLogSheet } from './MoodLogSheet';
export { MoodSelector } from './MoodSelector';
export { TodayMoodCard } from './TodayMoodCard';
export { YesterdayToggle } from './YesterdayToggle';
