export const InsightsScreen = () => null;
