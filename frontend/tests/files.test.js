import { readFileSync } from 'node:fs';
import { readSaveFile } from '@scorer/core/storage/saveFile';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { releaseCapture } from 'react-native-view-shot';
import { clearOldFiles } from '../src/services/cachedFiles';
import { exportPdf } from '../src/services/exporting';
import { deliverFile } from '../src/services/files';
import * as app from './support/app';

const { press, expectSoon, expectText } = app;

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  return { uri: file.uri };
}

async function sharedFile(name, mimeType) {
  await expectSoon(() => shareAsync.mock.calls, [[expect.stringContaining(name), { mimeType }]]);
  return shareAsync.mock.results[0].value;
}

beforeEach(async () => {
  jest.clearAllMocks();
  shareAsync.mockImplementation((uri) => new File(uri).text());
  await app.launch();
});
afterEach(app.uninstall);

test('check 12: photo permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  printToFileAsync.mockImplementation(async ({ html }) => cached('print.pdf', html));
  await app.startSampleClass();
  await press('Export');
  await press('Save image');
  await expectText(/needs that permission/);
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
  await press('Export as PDF instead');
  expect(await sharedFile('Sample-class-Ranking.pdf', 'application/pdf')).toContain('Zed Young');
});

test('an image goes to the photo library, with add-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await app.startSampleClass();
  await press('Export');
  await press('Save image');
  await expectText('1 image saved to your photo library');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(saveToLibraryAsync).toHaveBeenCalledWith('file:///cache/capture.png');
  expect(releaseCapture).toHaveBeenCalledWith('file:///cache/capture.png');
});

test.each([
  ['en-GB', /\r\nYoung,Zed,.*,1000,0,0,0,0\r\n/],
  ['de-DE', /\r\nYoung;Zed;.*;1000;0;0;0;0\r\n/],
])('the marks go to the share sheet, on a tablet set to %s', async (locale, row) => {
  const inLocale = jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function () {
    return new Intl.NumberFormat(locale).format(this);
  });
  await app.startSampleClass();
  await press('Export');
  await press('Save CSV');
  expect(await sharedFile('Sample-class-Ranking.csv', 'text/csv')).toMatch(row);
  inLocale.mockRestore();
});

test('Save hands a file that opens again to the share sheet', async () => {
  const code = await app.startSampleClass();
  await press('Save');
  await press('Save file');
  expect(readSaveFile(await sharedFile('Sample-class.scorer.json', 'application/json')).code).toBe(code);
});

test('a Windows-1252 class list is imported, and its copy deleted', async () => {
  const bytes = new Uint8Array(readFileSync(require.resolve('../../core/tests/fixtures/rosters/excel-french.csv')));
  const copy = cached('DocumentPicker/class.csv', bytes);
  getDocumentAsync.mockResolvedValue({ assets: [copy] });
  await press('New session');
  await press('Import CSV');
  await press('Import 8 players');
  await expectText('Zoé Lefèvre');
  expect(screen.getAllByTestId('player-row')).toHaveLength(8);
  expect(new File(copy.uri).exists).toBe(false);
});

test('a shared file is deleted at once, except on Android, where the other app may not have read it yet', async () => {
  await deliverFile('Year-8.scorer.json', 'application/json', '{}');
  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(Platform.OS === 'android');
});

test('what is left of picked and shared files goes after ten minutes, and nothing else does', () => {
  const names = ['Year-8.scorer.json', 'marks.csv', 'ranking.pdf', 'DocumentPicker/a.xlsx', 'Print/b.pdf', 'font.ttf'];
  const files = names.map((name) => new File(cached(name, 'text').uri));
  function leftAfter(minutes) {
    clearOldFiles(files[0].lastModified + minutes * 60_000);
    return names.filter((_, index) => files[index].exists);
  }
  expect(leftAfter(9)).toEqual(names);
  expect(leftAfter(11)).toEqual(['font.ttf']);
});

test('a PDF is A4, except where Letter is the custom', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => cached('Print/a.pdf', html));
  const options = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  async function paperIn(locale) {
    options.mockReturnValueOnce({ locale });
    await exportPdf('<p>', 'ranking.pdf');
    const [{ width, height }] = printToFileAsync.mock.lastCall;
    return `${width} x ${height}`;
  }
  for (const locale of ['en-GB', 'fr-FR', 'ca-ES', 'de-DE-u-ca-gregory', 'und'])
    expect(await paperIn(locale)).toBe('595 x 842');
  for (const locale of ['en-US', 'fr-CA', 'zh-Hans-US', 'es-MX-u-nu-latn'])
    expect(await paperIn(locale)).toBe('612 x 792');
  options.mockRestore();
});
