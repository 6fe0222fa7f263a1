export const OnThisDayCard: (props: { today: string }) => null = () => null;
export const OnThisDayScreen = () => null;
