import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useAction } from '~/util/hooks/useAction';
import { useAppState } from '~/store';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';

type Props = Omit<ComponentProps<typeof ListRow>, 'onPress'> & {
  work: () => Promise<unknown>;
};

/** A row that does something, and tells of a failure right below itself. */
export function ActionRow({ work, ...row }: Props): ReactElement {
  const { run, busy, error, dismiss } = useAction(work);
  const synced = useAppState(
    ({ connection, queue }) => !connection.trouble && !queue.entries.length,
  );
  // What these rows fail on is nearly always the connection, or unsent work.
  useEffect(() => {
    if (synced) dismiss();
  }, [synced, dismiss]);

  return (
    <>
      <ListRow disabled={busy} onPress={() => run()} {...row} />
      {!!error && (
        <Column padded>
          <Notice tone="error" message={error} />
        </Column>
      )}
    </>
  );
}
