import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';

import type { Database } from '../database/Database';
import { RESOLUTIONS } from '../tracking/cameraFormat';

const SettingsSchema = v.object({
  resolution: v.optional(v.picklist(RESOLUTIONS), '720p'),
  locationTagging: v.optional(v.boolean(), false),
  uploadOptIn: v.optional(v.boolean(), false),
  /** Whether the user has been told that Verify sends camera images to the provider. */
  hasAcceptedImageUpload: v.optional(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Keeps the stored settings in memory, so that they can be read synchronously. */
export class SettingsStore {
  readonly events = createNanoEvents<{ change(settings: Settings): void }>();

  private constructor(
    private readonly database: Database,
    public values: Settings,
  ) {}

  static async load(database: Database): Promise<SettingsStore> {
    const rows = await database.query<{ name: string; valueJson: string }>(
      'SELECT name, valueJson FROM settings',
    );
    const storedValues = Object.fromEntries(
      rows.map((row) => [row.name, JSON.parse(row.valueJson)]),
    );
    return new SettingsStore(database, v.parse(SettingsSchema, storedValues));
  }

  async setValue<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    await this.database.execute('REPLACE INTO settings (name, valueJson) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
    this.publishValues({ ...this.values, [name]: value });
  }

  async restoreDefaults(): Promise<void> {
    await this.database.execute('DELETE FROM settings');
    this.publishValues(v.getDefaults(SettingsSchema));
  }

  private publishValues(values: Settings): void {
    this.values = values;
    this.events.emit('change', values);
  }
}
