import { MAX_UPLOAD_BYTES, MAX_UPLOAD_GB } from '@eqt/core/api/uploads';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { pickFile } from '~/lib/upload/pick';
import { releaseFile, sendFile } from '~/lib/upload/send';

export interface Sending {
  name: string;
  bytes: number;
  /** From 0 to 1. */
  share: number;
  cancel: () => void;
}

interface FileUpload {
  choose: () => void;
  sending: Sending | null;
  error: string | undefined;
}

export function useFileUpload(
  includeWalks: boolean,
  onStarted: (importId: string) => void,
): FileUpload {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [sending, setSending] = useState<Sending | null>(null);

  async function upload(asset: DocumentPickerAsset): Promise<string | null> {
    const { name, size: bytes = 0 } = asset;
    const controller = new AbortController();
    const show = (share: number): void =>
      setSending({ name, bytes, share, cancel: () => controller.abort() });
    try {
      if (bytes > MAX_UPLOAD_BYTES)
        throw new Error(
          t(
            '{{name}} is over {{limit}} GB. Unzip it, delete the media folder and zip it again.',
            { name, limit: MAX_UPLOAD_GB },
          ),
        );
      show(0);
      return await sendFile({
        asset,
        fields: { name, includeWalks: String(includeWalks) },
        signal: controller.signal,
        onProgress: show,
      });
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      setSending(null);
      releaseFile(asset);
    }
  }

  const { run, error } = useAction(async () => {
    const asset = await pickFile();
    const importId = asset && (await upload(asset));
    if (importId) onStarted(importId);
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
