import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { navigationRef } from '~/lib/nav/ref';
import FileSystem from '../../node_modules/expo-file-system/src/ExpoFileSystem';
import { choose, openApp, press, signUp } from './support/app';
import { network } from './support/network';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const REPORT = {
  id: crypto.randomUUID(),
  kind: 'file',
  state: 'done',
  imported: 1585,
  duplicates: 0,
  unsupported: 0,
  unreadable: 0,
  walks: 0,
  removed: 0,
  cancelled: false,
  quests: [],
  createdAt: new Date().toISOString(),
};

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

async function pick(size = 2.4e9) {
  picked = new File(Paths.cache, `${crypto.randomUUID()}.zip`);
  picked.create();
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: picked.uri, name: 'export_7001.zip', size }],
  });
  await press('Choose a file');
}

test('an archive goes from disk to the server with progress, and its report follows', async () => {
  await pick();
  await waitFor(() => expect(task).not.toBeNull());
  expect(getDocumentAsync).toHaveBeenCalledWith({
    base64: false,
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  expect(task).toMatchObject({
    url: expect.stringMatching(/\/imports\/file$/),
    file: { uri: picked.uri },
    options: {
      httpMethod: 'POST',
      uploadType: 1,
      fieldName: 'file',
      parameters: { name: 'export_7001.zip', includeWalks: 'false' },
      headers: { Authorization: `Bearer ${account.token}` },
    },
  });

  await act(async () => task.progress({ bytesSent: 6e8, totalBytes: 2.4e9 }));
  expect(screen.getByText(/600 of 2,400 MB/)).toBeVisible();

  await act(async () =>
    task.answer({ status: 200, body: JSON.stringify({ id: REPORT.id }) }),
  );
  expect((await screen.findAllByText(/1,?585/))[0]).toBeVisible();
  expect(picked.exists).toBe(false);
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
    'a lost connection',
    () => task.fail(new Error('Socket closed')),
    /Can't reach the server/,
  ],
])('%s is shown, and another file can be chosen', async (_, end, message) => {
  await pick();
  await waitFor(() => expect(task).not.toBeNull());
  await act(async () => end());
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  expect(picked.exists).toBe(false);
});

test('a file over the limit is refused before it is sent', async () => {
  await pick(21e9);
  expect(
    await screen.findByText(/export_7001.zip is over 20 GB/),
  ).toBeVisible();
  expect(task).toBeNull();
});

test('cancelling stops the upload with no error', async () => {
  await pick();
  await press('Cancel upload');
  await screen.findByRole('button', { name: 'Choose a file' });
  expect(screen.queryByText(/Can't reach the server/)).toBeNull();
  expect(picked.exists).toBe(false);
});

test('leaving during an upload asks first', async () => {
  await pick();
  await screen.findByRole('button', { name: 'Cancel upload' });
  await act(async () => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Import');
  await choose('Stop the upload and leave');
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).not.toBe('Import'),
  );
  expect(picked.exists).toBe(false);
});
