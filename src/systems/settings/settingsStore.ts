import { observable } from '@legendapp/state';
import { updateSettings } from '@/database/settings';
import type { ToastStore } from '@/systems/app/toastStore';
import type { Settings } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(sql: SqlExecutor, initial: Settings, toasts: ToastStore) {
  const values$ = observable(initial);

  /** For the user's choices: on failure nothing changes and a toast appears. */
  async function saveSettings(changes: Partial<Settings>): Promise<boolean> {
    const isSaved = await toasts.runOrShowError("Couldn't save that setting", async () => {
      await updateSettings(sql, changes);
      values$.assign(changes);
      return true;
    });
    return isSaved ?? false;
  }

  /** For facts that hold whether or not they can be stored, such as a completed purchase. */
  async function cacheSettings(changes: Partial<Settings>): Promise<void> {
    const keys = Object.keys(changes) as (keyof Settings)[];
    if (keys.every((key) => changes[key] === values$[key].peek())) {
      return;
    }
    values$.assign(changes);
    try {
      await updateSettings(sql, changes);
    } catch {
      // The next launch determines these values again.
    }
  }

  return { values$, saveSettings, cacheSettings };
}
