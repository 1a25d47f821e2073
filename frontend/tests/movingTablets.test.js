// With no server, the two teachers' tablets have only each other.
import { writeSaveFile } from '@scorer/core/storage/saveFile';
import { play } from '@scorer/core/tests/support/moves';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as app from './support/app';
import { otherTeacher, stopOtherTablets } from './support/otherTablets';

const { press, expectSoon, expectText } = app;

function offerFileOf({ tablet }) {
  const file = new File(Paths.cache, 'class.scorer.json');
  file.create({ overwrite: true });
  file.write(writeSaveFile(tablet.toSaved()));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
}

beforeEach(app.launch);
afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
});

test('opening a file takes what the old tablet has done since, and that tablet steps down', async () => {
  const old = await otherTeacher();
  offerFileOf(old);
  play(old, 'E>B');
  old.tablet.act('settingsChanged', { name: 'Renamed since' });
  await press('Open a save file');
  await expectText('Renamed since');
  expect(screen.getAllByTestId('result-row')).toHaveLength(1);
  expect(screen.queryByText(/Opened from a file/)).toBeNull();
  await expectSoon(() => old.view().connection, 'superseded');
});

test('if the old tablet cannot be reached, the age of the file is shown', async () => {
  offerFileOf(await otherTeacher());
  await stopOtherTablets();
  await press('Open a save file');
  await expectText(/^Opened from a file saved /);
});
