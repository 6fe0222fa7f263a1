export type AppStatus = 'active' | 'inactive' | 'background';

export type Unsubscribe = () => void;

export interface AppState {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}
