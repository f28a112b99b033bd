import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/locales/i18n';
import type { Services } from '@/services';
import { loadStores, type Stores } from '@/stores';
import { Persistence } from '@/stores/persistence';

import { TaskQueue } from './task-queue';

/** Everything a command needs. Each launch and each test creates its own. */
export interface AppInstance {
  services: Services;
  stores: Stores;
  persistence: Persistence;
  i18n: I18n;
  cueQueue: TaskQueue;
  /** Serializes changes to media and preset files, cleanup included. */
  fileQueue: TaskQueue;
  /** Serializes changes to take files, which must not wait for a long import. */
  takeQueue: TaskQueue;
}

export async function createAppInstance(
  services: Services,
): Promise<AppInstance> {
  const persistence = new Persistence(services.keyValueStorage);
  const stores = await loadStores(persistence);
  const i18n = await createI18n(
    stores.preferences.getState().language,
    services.localization.getLanguageTags(),
  );
  return {
    services,
    stores,
    persistence,
    i18n,
    cueQueue: new TaskQueue(),
    fileQueue: new TaskQueue(),
    takeQueue: new TaskQueue(),
  };
}
