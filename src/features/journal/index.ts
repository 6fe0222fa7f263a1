export const JournalScreen = () => null;
