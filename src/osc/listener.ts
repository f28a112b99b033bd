import type { AppInstance } from '@/commands/app-instance';
import type { Unsubscribe } from '@/services/subscription';

export function startOscListener(_app: AppInstance): Unsubscribe {
  return () => {};
}
