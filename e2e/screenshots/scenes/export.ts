import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

async function openExportScreen({ t, pressControl, unlock, openTab }: Phone) {
  await unlock();
  await openTab('Settings');
  await pressControl(t('exporting.title'));
}

async function startExport({ t, pressControl, enterPasscode }: Phone, format: 'JSON' | 'PDF') {
  await pressControl(t('exporting.start', { format }));
  await enterPasscode('123456');
}

/** Makes the ninth append of each later export never finish, or reject with `errorMessage`. */
function interruptWrites({ page }: Phone, errorMessage?: string) {
  return page.evaluate((message) => {
    const { exportFiles } = window.services;
    const { createWriter } = exportFiles;
    exportFiles.createWriter = async (fileName) => {
      const writer = await createWriter(fileName);
      let appendCount = 0;
      writer.append = async () => {
        appendCount += 1;
        if (appendCount < 9) return;
        await new Promise((_resolve, reject) => message && reject(new Error(message)));
      };
      exportFiles.createWriter = createWriter;
      return writer;
    };
  }, errorMessage);
}

/** A Daylio file of 30 long notes, one a month, which exceeds the page limit of a PDF. */
function buildLargeImportFile(): Buffer {
  const rows = Array.from({ length: 30 }, (_, monthIndex) => {
    const day = new Date(Date.UTC(2024, monthIndex, 1)).toISOString().slice(0, 10);
    return `${day},,,20:00,good,,,${'A long day. '.repeat(4_000)}`;
  });
  const header = 'full_date,date,weekday,time,mood,activities,note_title,note';
  return Buffer.from([header, ...rows].join('\n'));
}

export const scenes: Scene[] = [
  {
    name: 'export',
    options: { journal: 'demo' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl } = phone;
      await openExportScreen(phone);
      await capture('1-form');
      await startExport(phone, 'JSON');
      await page.getByText(t('exporting.readyTitle')).waitFor();
      await capture('2-ready');
      await pressControl(t('common.done'));

      await interruptWrites(phone, 'ENOSPC');
      await startExport(phone, 'JSON');
      await page.getByText(t('exporting.failedTitle')).waitFor();
      await capture('3-disk-full');
      await interruptWrites(phone);
      await pressControl(t('common.retry'));
      await capture('4-progress');
      await pressControl(t('common.cancel'));

      await pressControl(t('exporting.formats.pdf.title'), 'radio');
      await pressControl(t('common.range.custom'), 'radio');
      await capture('5-pdf-range');
      await pressControl(t('common.back'));
      await capture('6-settings-row');
    },
  },
  {
    name: 'export-pdf',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl } = phone;
      await openExportScreen(phone);
      await pressControl(t('exporting.formats.pdf.title'), 'radio');
      await startExport(phone, 'PDF');
      await page.getByText(t('exporting.emptyTitle')).waitFor();
      await capture('1-empty');
      await pressControl(t('common.back'));

      await pressControl(t('importing.title'));
      const fileChooser = page.waitForEvent('filechooser');
      await pressControl(t('importing.chooseFile'));
      const file = { name: 'daylio.csv', mimeType: 'text/csv', buffer: buildLargeImportFile() };
      await (await fileChooser).setFiles(file);
      await page.getByText(t('importing.counts.entries')).waitFor();
      await pressControl(t('importing.confirm'));
      await page.getByText(t('importing.done.title')).waitFor();
      await pressControl(t('common.back'));

      await pressControl(t('exporting.title'));
      await pressControl(t('exporting.formats.pdf.title'), 'radio');
      await startExport(phone, 'PDF');
      await page.getByText(t('exporting.tooLargeTitle')).waitFor();
      await capture('2-too-large');
      await pressControl('–');
      await page.getByText(t('exporting.readyTitle')).waitFor();
      await pressControl(t('common.done'));
      await capture('3-part-exported');
      await page.evaluate(() => {
        window.services.exportFiles.printPdf = () => new Promise(() => undefined);
      });
      await pressControl('–');
      await page.getByText(t('exporting.renderingPages')).waitFor();
      await capture('4-rendering');
    },
  },
];
