import type { Settings } from '@/types/entities';
import type { SqlExecutor } from '@/types/storage';

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

export async function selectSettings(sql: SqlExecutor): Promise<Settings> {
  const [row] = await sql.execute<SettingsRow>('SELECT * FROM Settings');
  if (!row) {
    throw new Error('selectSettings: table Settings has no row');
  }
  return {
    appLockEnabled: Boolean(row.appLockEnabled),
    defaultDurationSec: row.defaultDurationSec,
    playbackRate: row.playbackRate,
    trialStartedAt: row.trialStartedAt,
    lastEntitlementCheck: row.lastEntitlementCheck,
    entitlementActive: Boolean(row.entitlementActive),
    entitlementExpiresAt: row.entitlementExpiresAt,
    loopEnabled: Boolean(row.loopEnabled),
    shuffleEnabled: Boolean(row.shuffleEnabled),
    panAndZoomEnabled: Boolean(row.panAndZoomEnabled),
    microphoneRefused: Boolean(row.microphoneRefused),
  };
}

export async function updateSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values = Object.values(changes).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  await sql.execute(`UPDATE Settings SET ${assignments.join(', ')}`, values);
}
