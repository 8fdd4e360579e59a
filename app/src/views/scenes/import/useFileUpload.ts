import { MAX_UPLOAD_BYTES, MAX_UPLOAD_GB } from '@eqt/core/api/uploads';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { syncNow } from '~/lib/sync/scheduler';
import { releaseFile } from '~/lib/upload/copies';
import { parcelsOf, zipParcel } from '~/lib/upload/parcels';
import { pickFiles } from '~/lib/upload/pick';
import { sendFile } from '~/lib/upload/send';
import { messageOf } from '~/util/errors';

export interface Sending {
  name: string;
  bytes: number;
  /** From 0 to 1. */
  share: number;
  /** How many uploads follow this one. */
  waiting: number;
  cancel: () => void;
}

interface FileUpload {
  choose: () => void;
  sending: Sending | null;
  error: string | undefined;
}

export function useFileUpload(
  onStarted: (importId: string) => void,
): FileUpload {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [sending, setSending] = useState<Sending | null>(null);

  async function upload(
    parcel: DocumentPickerAsset[],
    waiting: number,
    controller: AbortController,
  ): Promise<string> {
    const { signal } = controller;
    const only = parcel.length === 1 ? parcel[0] : undefined;
    const name = only?.name ?? t('{{count}} files', { count: parcel.length });
    const bytes = parcel.reduce((sum, { size = 0 }) => sum + size, 0);
    if (bytes > MAX_UPLOAD_BYTES)
      throw new Error(
        t(
          '{{name}} is over {{limit}} GB. Unzip it, delete the media folder and zip it again.',
          { name, limit: MAX_UPLOAD_GB },
        ),
      );
    const cancel = (): void => controller.abort();
    const onProgress = (share: number): void =>
      setSending({ name, bytes, share, waiting, cancel });
    onProgress(0);
    // Recordings that are still on the phone must be there first, for the report to be true.
    await syncNow();
    const asset = only ?? (await zipParcel(name, parcel, signal));
    try {
      return await sendFile({ asset, signal, onProgress });
    } finally {
      if (!only) releaseFile(asset);
    }
  }

  const { run, error } = useAction(async () => {
    const parcels = parcelsOf(await pickFiles());
    const controller = new AbortController();
    const failures = new Set<string>();
    for (const [index, parcel] of parcels.entries()) {
      try {
        if (!controller.signal.aborted)
          onStarted(
            await upload(parcel, parcels.length - index - 1, controller),
          );
      } catch (failure) {
        if (!controller.signal.aborted) failures.add(messageOf(failure));
      }
      setSending(null);
      parcel.forEach(releaseFile);
    }
    if (failures.size > 0) throw new Error([...failures].join('\n'));
  });

  usePreventRemove(sending !== null, async ({ data }) => {
    const leave = await confirm({
      title: t('The file is still uploading.'),
      confirm: t('Stop the upload and leave'),
    });
    if (!leave) return;
    sending?.cancel();
    navigation.dispatch(data.action);
  });

  return { choose: run, sending, error };
}
