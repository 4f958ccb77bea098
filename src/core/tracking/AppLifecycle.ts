import type { Unsubscribe } from '../subscription';

/** iOS reports `inactive` while Control Center or a system dialog covers the running app. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  addListener(listener: (state: AppLifecycleState) => void): Unsubscribe;
}
