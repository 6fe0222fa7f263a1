export { GratitudeCard } from './GratitudeCard';
export { GratitudeScreen } from './GratitudeScreen';
