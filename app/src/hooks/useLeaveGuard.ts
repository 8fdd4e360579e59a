import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before leaving a screen with unsaved input. Call what it returns once the input is saved. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (
      saved.current ||
      (await confirm({
        title: t('Leave without saving?'),
        confirm: t('Discard and leave'),
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    saved.current = true;
  };
}
