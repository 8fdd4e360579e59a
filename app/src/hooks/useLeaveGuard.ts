import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** For leaving when the input has been saved, or no longer applies. */
export const unguarded = (action: NavigationAction): NavigationAction =>
  Object.assign({ unguarded: true }, action);

/** Asks before leaving a screen with unsaved input. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(unsaved, async ({ data: { action } }) => {
    if (!('unguarded' in action)) {
      const discards = await confirm({
        title: t('Leave without saving?'),
        confirm: t('Discard and leave'),
      });
      if (!discards) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  });
}
