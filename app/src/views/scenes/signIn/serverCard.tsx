import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { BUILT_IN_SERVER } from '~/lib/api/server';
import { chooseServer } from '~/lib/session/chooseServer';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Field } from '~/views/components/field';

interface Props {
  server: string;
  onDone: () => void;
}

export function ServerCard({ server, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(server);
  const connect = useAction(() => chooseServer(typed).then(onDone));

  return (
    <Card>
      <Field
        label={t('Server address')}
        placeholder="quests.example.org"
        hint={
          BUILT_IN_SERVER
            ? t("Your club's server. Leave it empty for this app's own.")
            : t('Your club, or whoever runs your server, will know it.')
        }
        error={connect.error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => connect.run()}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={300}
      />
      <Button
        label={t('Use this server')}
        busy={connect.busy}
        onPress={() => connect.run()}
      />
      {!!server && <Button kind="link" label={t('Cancel')} onPress={onDone} />}
    </Card>
  );
}
