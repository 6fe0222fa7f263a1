export { OnThisDayCard } from './OnThisDayCard';
export { OnThisDayScreen } from './OnThisDayScreen';
