import { readFileSync } from 'node:fs';
import { readSaveFile } from '@scorer/core/storage/saveFile';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as app from './support/app';

const { press, expectSoon, expectText } = app;

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return { uri: file.uri };
}

async function sharedFile(name, mimeType) {
  await expectSoon(() => shareAsync.mock.calls, [[expect.stringContaining(name), { mimeType }]]);
  return new File(shareAsync.mock.calls[0][0]).text();
}

beforeEach(async () => {
  jest.clearAllMocks();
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
});

test('the marks go to the share sheet', async () => {
  await app.startSampleClass();
  await press('Export');
  await press('Save CSV');
  expect(await sharedFile('Sample-class-Ranking.csv', 'text/csv')).toMatch(/\r\nYoung,Zed,.*,1000,0,0,0,0\r\n/);
});

test('Save hands a file that opens again to the share sheet', async () => {
  const code = await app.startSampleClass();
  await press('Save');
  await press('Save file');
  expect(readSaveFile(await sharedFile('Sample-class.scorer.json', 'application/json')).code).toBe(code);
});

test('a Windows-1252 class list is imported', async () => {
  const bytes = new Uint8Array(readFileSync(require.resolve('../../core/tests/fixtures/rosters/excel-french.csv')));
  getDocumentAsync.mockResolvedValue({ assets: [cached('class.csv', bytes)] });
  await press('New session');
  await press('Import CSV');
  await press('Import 8 players');
  await expectText('Zoé Lefèvre');
  expect(screen.getAllByTestId('player-row')).toHaveLength(8);
});
