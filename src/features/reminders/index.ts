export { ReminderProvider } from './ReminderProvider';
export { ReminderRows } from './ReminderRows';
export { ReminderSettings } from './ReminderSettings';
