export const GratitudeCard: (props: { today: string }) => null = () => null;
export const GratitudeScreen = () => null;
