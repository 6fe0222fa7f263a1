import type { WidgetFiles } from '@/services/widgetStore';

export function createFakeWidgetStore() {
  const fake = {
    files: null as WidgetFiles | null,
    /** While set, `write` rejects with it. */
    writeError: null as Error | null,
    async write(files: WidgetFiles) {
      if (fake.writeError) throw fake.writeError;
      fake.files = files;
    },
    async clear() {
      fake.files = null;
    },
  };
  return fake;
}
