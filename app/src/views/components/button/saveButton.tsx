import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '~/util/hooks/useAction';
import { Button } from '.';
import { Notice } from '../notice';

/** A form's footer: Save, under the reason if saving failed. */
export function SaveButton({ save }: { save: Action<[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="error" message={save.error} />
      <Button label={t('Save')} busy={save.busy} onPress={() => save.run()} />
    </>
  );
}
