import type { NotificationKind } from '@eqt/core/api/notifications';
import type { ReactElement } from 'react';
import { useAction } from '~/util/hooks/useAction';
import { commit } from '~/lib/data/commit';
import { describeKind } from '~/lib/notifications/kinds';
import { setPref } from '~/lib/notifications/prefs';
import { ToggleRow } from '~/views/components/list/toggleRow';
import { Notice } from '~/views/components/notice';

interface Props {
  kind: NotificationKind;
  value: boolean;
  disabled: boolean;
  /** Asks for permission if need be, and says whether it is given. */
  allow: () => Promise<boolean>;
}

export function KindToggle({ kind, allow, ...state }: Props): ReactElement {
  const { name, description } = describeKind(kind);
  const { run, error } = useAction(async (on: boolean) => {
    if (!on || (await allow())) await commit(setPref, kind, on);
  });
  return (
    <>
      <ToggleRow
        title={name}
        subtitle={description}
        onChange={run}
        {...state}
      />
      <Notice tone="error" message={error} />
    </>
  );
}
