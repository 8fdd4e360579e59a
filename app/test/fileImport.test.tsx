import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';
import { Platform } from 'react-native';
import { navigationRef } from '~/lib/routes/ref';
import FileSystem from '../../node_modules/expo-file-system/src/ExpoFileSystem';
import { covered, questNamed } from './quests/history';
import { choose, openApp, press, signUp, sync } from './support/app';
import { network } from './support/network';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const REPORT = {
  id: crypto.randomUUID(),
  kind: 'file',
  state: 'done',
  name: 'export_7001.zip',
  imported: 1585,
  came: {
    distanceM: 54_321_000,
    elevGainM: 612_000,
    firstAt: '2018-06-15T08:00:00.000Z',
    lastAt: '2026-06-15T08:00:00.000Z',
  },
  duplicates: 0,
  unsupported: 0,
  unreadable: 0,
  walks: 0,
  removed: 0,
  cancelled: false,
  quests: [],
  createdAt: new Date().toISOString(),
};

const INBOX = new Directory('file:///tmp/app-Inbox');

/** The native upload task that is under way, which the test ends. */
let task;
let picked;
let account;

beforeEach(async () => {
  task = null;
  const native = FileSystem.FileSystemUploadTask.prototype;
  jest.spyOn(native, 'start').mockImplementation(function (url, file, options) {
    const progress = event => this.emit('progress', event);
    return new Promise((answer, fail) => {
      task = { url, file, options, answer, fail, progress };
    });
  });
  jest
    .spyOn(native, 'cancel')
    .mockImplementation(() => task.fail(new Error('Cancelled')));
  account = await signUp();
  network.server.routes['GET /imports'] = () => ({
    imports: task ? [REPORT] : [],
  });
  await openApp('Import');
});

/** What the app and the picker hold on the phone's disk. */
const copies = () =>
  [INBOX, new Directory(Paths.cache, 'picked')].flatMap(folder =>
    folder.exists ? folder.list() : [],
  );

/** The picker of iOS hands over a copy of its own, and Android's an address of the athlete's file. */
async function pick(...files) {
  const assets = (files.length ? files : [['export_7001.zip', 2.4e9]]).map(
    ([name, size]) => {
      const file =
        Platform.OS === 'ios'
          ? new File(INBOX, name)
          : new File(`content://downloads/${crypto.randomUUID()}`);
      file.create({ intermediates: true });
      file.write(`The bytes of ${name}`);
      return { uri: file.uri, name, size };
    },
  );
  picked = assets.map(({ uri }) => uri);
  getDocumentAsync.mockResolvedValue({ assets });
  await press('Choose files');
}

const started = () => waitFor(() => expect(task).not.toBeNull());
const accept = () =>
  act(async () =>
    task.answer({ status: 200, body: JSON.stringify({ id: REPORT.id }) }),
  );

test('an archive goes from disk to the server with one copy at most, and its report follows', async () => {
  await pick();
  await started();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    multiple: true,
    base64: false,
    copyToCacheDirectory: false,
  });
  expect(task).toMatchObject({
    url: expect.stringMatching(/\/imports\/file\?name=export_7001.zip$/),
    options: {
      httpMethod: 'POST',
      uploadType: 0,
      headers: {
        Authorization: `Bearer ${account.token}`,
        'Content-Type': 'application/octet-stream',
      },
    },
  });
  expect(await task.file.text()).toBe('The bytes of export_7001.zip');
  expect(copies()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  await act(async () => task.progress({ bytesSent: 6e8, totalBytes: 2.4e9 }));
  expect(screen.getByText(/600 of 2,400 MB/)).toBeVisible();

  await accept();
  expect(await screen.findByText('54,321 km')).toBeVisible();
  expect(screen.getByText('612,000 m climb')).toBeVisible();
  expect(screen.getByText('8 years, Jun 2018 to Jun 2026')).toBeVisible();
  expect(copies()).toEqual([]);
  expect(new File(picked[0]).exists).toBe(Platform.OS === 'android');
});

test('small activity files go in one zip, and a failure of another upload does not stop them', async () => {
  await pick(['a.fit', 100], ['Crête & col.zip', 3e9], ['b é.GPX', 200]);
  await started();
  expect(task.url).toMatch(/name=Cr%C3%AAte%20%26%20col.zip$/);
  expect(screen.getByText(/1 more to send/)).toBeVisible();
  await act(async () => task.fail(new Error('Socket closed')));

  await waitFor(() => expect(task.url).toMatch(/name=2%20files$/));
  const zipped = Object.entries(unzipSync(await task.file.bytes()));
  expect(zipped.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ['a.fit', 'The bytes of a.fit'],
    ['b é.GPX', 'The bytes of b é.GPX'],
  ]);
  await accept();
  expect(await screen.findByText(/col.zip could not be sent/)).toBeVisible();
  expect(copies()).toEqual([]);
});

test('a disk that is too full to zip the files says so, and keeps no copy', async () => {
  jest
    .spyOn(FileSystem.FileSystemFileHandle.prototype, 'writeBytes')
    .mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
  await pick(['a.fit', 100], ['b.fit', 200]);
  expect(await screen.findByText(/No space left on device/)).toBeVisible();
  expect(copies()).toEqual([]);
});

test('the report offers the races that the training covers, each joined in two taps', async () => {
  await covered(account, 170, 0.05);
  await pick();
  await started();
  await accept();
  await sync();
  await press(/^Western States 100/);
  await choose(`Join from 1 Jan ${new Date().getFullYear()}`);
  await waitFor(() =>
    expect(account.badges).toMatchObject([
      { designId: questNamed('Western States 100').id },
    ]),
  );
  expect(navigationRef.getCurrentRoute().name).toBe('Quest');
});

test.each([
  [
    'a refusal',
    () =>
      task.answer({
        status: 413,
        body: '{"error":{"code":"no_room","message":"No room."}}',
      }),
    'No room.',
  ],
  [
    "a proxy's page",
    () => task.answer({ status: 200, body: '<html>Sign in to Wi-Fi' }),
    /Can't reach the server/,
  ],
  [
    "a proxy's limit",
    () => task.answer({ status: 413, body: '<html>Request Entity Too Large' }),
    /more than the server's proxy lets through/,
  ],
  [
    'a full disk',
    () =>
      task.fail(
        new Error(
          'UnableToUploadException: Unable to upload a file: There is not enough space. (at Upload.swift:86)',
        ),
      ),
    'export_7001.zip could not be sent. The phone says: There is not enough space.',
  ],
])('%s is shown, and another file can be chosen', async (_, end, message) => {
  await pick();
  await started();
  await act(async () => end());
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeEnabled();
  expect(copies()).toEqual([]);
});

test('a file over the limit is refused before it is sent', async () => {
  await pick(['export_7001.zip', 21e9]);
  expect(
    await screen.findByText(/export_7001.zip is over 20 GB/),
  ).toBeVisible();
  expect(task).toBeNull();
});

test('cancelling stops the upload with no error', async () => {
  await pick();
  await started();
  await press('Cancel upload');
  await screen.findByRole('button', { name: 'Choose files' });
  expect(screen.queryByText(/could not be sent/)).toBeNull();
  expect(copies()).toEqual([]);
});

test('leaving during an upload asks first', async () => {
  await pick();
  await started();
  await act(async () => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Import');
  await choose('Stop the upload and leave');
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).not.toBe('Import'),
  );
  expect(copies()).toEqual([]);
});

test('older reports can be reached', async () => {
  const reports = Array.from({ length: 8 }, (_, n) => ({
    ...REPORT,
    id: crypto.randomUUID(),
    name: `${n}.zip`,
    createdAt: '2026-01-01T00:00:00.000Z',
  }));
  network.server.routes['GET /imports'] = ({ query }) =>
    query?.before
      ? { imports: reports.slice(7), next: null }
      : { imports: reports.slice(0, 7), next: 2 };
  await pick();
  await started();
  await accept();
  await press('Show older imports');
  await screen.findByText('6.zip');
  await press('Show older imports');
  await press(/^7.zip/);
  expect(await screen.findByText('54,321 km')).toBeVisible();
  expect(screen.queryByText('Show older imports')).toBeNull();
});
