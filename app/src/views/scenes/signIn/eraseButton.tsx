import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useMenu } from '~/hooks/useMenu';
import { localQuery } from '~/lib/query';
import { eraseFromPhone } from '~/lib/session/account';
import { listResidents } from '~/lib/session/erase';
import { Button } from '~/views/components/button';
import { Notice } from '~/views/components/notice';

const useResidents = localQuery(['profile'], listResidents);

/** For an athlete who can't, or won't, sign in here again. */
export function EraseButton(): ReactElement | null {
  const { t } = useTranslation();
  const ask = useMenu();
  const residents = useResidents().data ?? [];
  const erase = useAction(async () => {
    const accountId = await ask({
      title: t('Erase your data from this phone?'),
      message: t(
        'The server keeps what was synced. Unsent changes, and the full GPS points of recordings made here, are lost for good.',
      ),
      options: residents.map(({ accountId, displayName: name, unsent }) => ({
        value: accountId,
        destructive: true,
        label: unsent
          ? t("Erase {{name}}'s data and {{count}} unsent changes", {
              name,
              count: unsent,
              defaultValue_one:
                "Erase {{name}}'s data and {{count}} unsent change",
            })
          : t("Erase {{name}}'s data", { name }),
      })),
    });
    if (accountId) await eraseFromPhone(accountId);
  });

  return (
    <>
      <Notice tone="error" message={erase.error} />
      {residents.length > 0 && (
        <Button
          kind="link"
          label={t('Erase my data from this phone')}
          busy={erase.busy}
          onPress={() => erase.run()}
        />
      )}
    </>
  );
}
