import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  buildDaylioBackup,
  buildDayOneJson,
  buildDayOnePhotoFields,
} from '../../../test/support/foreignFiles';
import { buildZip, corruptContent, setMemberField } from '../../../test/support/zipFiles';
import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');
const exportText = readFileSync(path.join(FIXTURE_DIRECTORY, 'export-v1.json'), 'utf8');
const daylioText = readFileSync(path.join(FIXTURE_DIRECTORY, 'daylio.csv'), 'utf8');

function buildLargeExport(): string {
  const journal = JSON.parse(exportText);
  const moodLogs = Array.from({ length: 50_000 }, (_, index) => ({
    ...journal.moodLogs[1],
    id: `log-${index}`,
  }));
  return JSON.stringify({ ...journal, moodLogs: [...journal.moodLogs, ...moodLogs] });
}

/** Has more unknown moods than one page, activities that are too long, and a cut last row. */
function buildIrregularDaylioFile(): string {
  const rows = Array.from(
    { length: 25 },
    (_, index) =>
      `2027-01-10,10:00,mood ${index},a long walk beside the old harbour wall ${index},We walked to th`,
  );
  return ['full_date,time,mood,activities,note', ...rows].join('\n');
}

async function chooseFile(
  { page, pressControl }: Phone,
  buttonName: string,
  name: string,
  content: string | Uint8Array,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Has a later version of one entry of the fixture, and an earlier version of another. */
function buildConflictingExport(): string {
  const journal = JSON.parse(exportText);
  Object.assign(journal.entries[0], { body: 'Later', updatedAt: '2027-02-11T00:00:00.000Z' });
  Object.assign(journal.entries[1], { body: 'Earlier', updatedAt: '2027-02-09T00:00:00.000Z' });
  return JSON.stringify(journal);
}

function buildDayOneArchive(): Uint8Array {
  const names = [...'abcdefghijkl'];
  const json = buildDayOneJson(
    { ...buildDayOnePhotoFields([...names, 'missing']), starred: true },
    { text: '# العيد\nزرنا **الجدة** بعد الصلاة\\.', tags: ['سفر'], videos: [{}, {}] },
    { creationDate: '2019-06-04T05:00:00Z', text: 'First day', audios: [{}] },
    { text: '' },
  );
  const photo = readFileSync(path.join(__dirname, '../../../assets/android/defaultForeground.png'));
  const photos = Object.fromEntries(names.map((name) => [`photos/${name}.png`, photo]));
  return buildZip({ 'Journal.json': json, ...photos });
}

export const scenes: Scene[] = [
  {
    name: 'import-archives',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab } = phone;
      const findText = (text: string) => page.getByText(text, { exact: true });
      const archive = buildDayOneArchive();
      await unlock();
      await openTab('Settings');
      await pressControl(t('importing.title'));
      await findText(t('importing.start.privacy')).scrollIntoViewIfNeeded();
      await capture('1-guidance');

      await chooseFile(
        phone,
        t('importing.chooseFile'),
        'a.zip',
        setMemberField(archive, 'flags', 1),
      );
      await findText(t('importing.errors.encryptedArchive.title')).waitFor();
      await capture('2-encrypted');

      const backup = buildDaylioBackup([{ tags: [1], assets: [1, 3] }, { isFavorite: true }]);
      await chooseFile(phone, t('importing.chooseAnother'), 'backup_2027_02_11.daylio', backup);
      await findText(t('importing.omissions.previewTitle')).waitFor();
      await capture('3-daylio');

      await chooseFile(phone, t('importing.chooseAnother'), 'Export.zip', archive);
      await findText(t('importing.notices.dayOneOmissions')).scrollIntoViewIfNeeded();
      await capture('4-day-one');
      await pressControl(t('importing.confirm'));
      await findText(t('importing.omissions.doneTitle')).scrollIntoViewIfNeeded();
      await capture('5-done');
    },
  },
  {
    name: 'import-corrupt-photo',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab } = phone;
      const json = buildDayOneJson({ text: 'First day' }, buildDayOnePhotoFields(['a']));
      const archive = buildZip({ 'Journal.json': json, 'photos/a.jpeg': 'pixels' }, 0);
      await unlock();
      await openTab('Settings');
      await pressControl(t('importing.title'));
      await chooseFile(
        phone,
        t('importing.chooseFile'),
        'a.zip',
        corruptContent(archive, 'pixels'),
      );
      await page.getByText(t('importing.notices.dayOneOmissions')).waitFor();
      await pressControl(t('importing.confirm'));
      await page.getByText(t('importing.errors.corruptPhoto.title')).waitFor();
      await capture('1-error');
      await pressControl(t('importing.importRest'));
      await page.getByText(t('importing.omissions.doneTitle')).waitFor();
      await capture('2-done');
    },
  },
  {
    name: 'import-conflicts',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab } = phone;
      await unlock();
      await openTab('Settings');
      await pressControl(t('importing.title'));
      await chooseFile(phone, t('importing.chooseFile'), 'maknun.json', exportText);
      await page.getByRole('switch', { name: t('importing.preferences.label') }).click();
      await pressControl(t('importing.confirm'));
      await page.getByText(t('importing.done.title'), { exact: true }).waitFor();

      await pressControl(t('common.back'));
      await pressControl(t('importing.title'));
      await chooseFile(phone, t('importing.chooseFile'), 'maknun.json', buildConflictingExport());
      await page.getByText(t('importing.differing.label')).waitFor();
      await capture('preview');
    },
  },
  {
    name: 'import',
    options: { journal: 'empty' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab } = phone;
      const chooseAnother = (name: string, text: string) =>
        chooseFile(phone, t('importing.chooseAnother'), name, text);
      const waitForText = (text: string) => page.getByText(text, { exact: true }).waitFor();

      await unlock();
      await openTab('Settings');
      await pressControl(t('importing.title'));
      await capture('1-start');

      const ambiguousText = daylioText.replace('2027-02-10', '10/02/2027');
      await chooseFile(phone, t('importing.chooseFile'), 'daylio.csv', ambiguousText);
      await capture('2-error');

      await chooseAnother('daylio_export_2027_02_11.csv', daylioText);
      await page
        .getByRole('radio', { name: t('common.moods.2'), exact: true })
        .first()
        .click();
      await capture('3-daylio-preview');
      await page
        .getByRole('radio', { name: t('common.moods.4'), exact: true })
        .last()
        .click();
      await pressControl(t('importing.confirm'));
      await waitForText(t('importing.done.title'));
      await capture('4-done');

      await pressControl(t('common.back'));
      await pressControl(t('importing.title'));
      await chooseFile(phone, t('importing.chooseFile'), 'daylio.csv', daylioText);
      await waitForText(t('importing.unknownMoods.previousFaces'));
      await capture('5-second-import');

      await chooseAnother('daylio.csv', daylioText.split('\n').slice(0, 2).join('\n'));
      await waitForText(t('importing.nothingNew.title'));
      await capture('5-nothing-new');

      await chooseAnother('maknun-2027-02-11.json', buildLargeExport());
      await waitForText(t('importing.preferences.label'));
      await capture('6-backup-preview');
      await pressControl(t('importing.confirm'));
      await page.locator('[role=progressbar]:not([aria-valuenow="0"])').waitFor();
      await capture('7-progress');
    },
  },
  {
    name: 'import-notices',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab } = phone;
      await unlock();
      await openTab('Settings');
      await pressControl(t('importing.title'));

      await chooseFile(phone, t('importing.chooseFile'), 'journal.pdf', '%PDF-1.7');
      await page.getByText(t('importing.errors.pdfFile.title')).waitFor();
      await capture('1-pdf');

      await chooseFile(
        phone,
        t('importing.chooseAnother'),
        'daylio.csv',
        buildIrregularDaylioFile(),
      );
      await page.getByText(t('importing.unknownMoods.title')).waitFor();
      await capture('2-cut-row');
      await page.getByText(t('importing.notices.daylioCsvOmissions')).scrollIntoViewIfNeeded();
      await capture('3-notes');

      await page.evaluate(() => {
        window.services.importFiles.pickFile = (onCopyStart?: () => void) => {
          onCopyStart?.();
          return new Promise(() => undefined);
        };
      });
      await pressControl(t('importing.chooseAnother'));
      await capture('4-copying');
    },
  },
];
