import { takeTurn } from '../../turns';
import type { Services } from '../../services';
import { tidy } from '../report/admit';
import { beginImport } from '../report/lifecycle';
import { addTask, wakeTasks } from '../tasks/task';
import { setWalksSwitch } from '../walks/switch';
import type { UploadPlace } from './source';

/** Begins the import of a file that is in the uploads folder, and gives the import's id. */
export async function startUpload(
  services: Services,
  userId: string,
  upload: { fileId: string; name: string; includeWalks?: boolean },
): Promise<string> {
  // A name that is too long keeps its end, which tells a spreadsheet from a track.
  const name = tidy(upload.name.slice(-255)) || 'Upload';
  const id = await takeTurn(services, userId, async (tx, turn) => {
    const importId = await beginImport(tx, turn, { kind: 'file', name });
    const place: UploadPlace = { name, from: 0 };
    await addTask(tx, turn, {
      kind: 'upload',
      subject: upload.fileId,
      importId,
      place,
    });
    await setWalksSwitch(tx, turn, upload.includeWalks);
    return importId;
  });
  wakeTasks(services);
  return id;
}
