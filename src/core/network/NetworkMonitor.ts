import type { Unsubscribe } from '../subscription';

export interface NetworkMonitor {
  isOnline(): boolean;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
