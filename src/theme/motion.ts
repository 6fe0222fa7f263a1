export const DURATION_MILLISECONDS = { short: 140, medium: 220, long: 340 } as const;

export const PRESSED_SCALE = 0.97;
