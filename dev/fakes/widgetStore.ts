import type { WidgetFiles } from '@/services/widgetStore';

export function createFakeWidgetStore() {
  const fake = {
    files: null as WidgetFiles | null,
    async write(files: WidgetFiles) {
      fake.files = files;
    },
    async clear() {
      fake.files = null;
    },
  };
  return fake;
}
