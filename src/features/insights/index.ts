export { InsightsScreen } from './InsightsScreen';
export { TagInsightsScreen } from './TagInsightsScreen';
