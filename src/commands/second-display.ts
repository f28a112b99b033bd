import type { AppInstance } from '@/commands/app-instance';
import type { Unsubscribe } from '@/services/subscription';

export function startSecondDisplay(_app: AppInstance): Unsubscribe {
  return () => {};
}
