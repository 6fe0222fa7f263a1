/** `inactive` is visible but interrupted, as by a system prompt. `background` is out of sight. */
export type AppStatus = 'active' | 'inactive' | 'background';

export type Unsubscribe = () => void;

export interface AppState {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}
