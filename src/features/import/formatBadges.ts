export const FORMAT_BADGES = {
  maknun: { icon: 'archive', tone: 'primary' },
  daylio: { icon: 'happy', tone: 'accent' },
} as const;
