export { ReminderRows } from './ReminderRows';
export { useReminderSync } from './useReminderSync';
