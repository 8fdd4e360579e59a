import { questTitleSchema, type Quest } from '@eqt/core/api/quests';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { commit } from '~/lib/data/commit';
import { changeQuest } from '~/lib/data/questWrites';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { RenameForm } from '~/views/components/renameForm';

/** For an expedition, a goal or a race of the athlete's own. */
export function OwnQuestActions({ quest }: { quest: Quest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [renaming, setRenaming] = useState(false);
  const remove = useAction(async () => {
    const sure = await confirm({
      title: t('Remove {{title}}?', { title: quest.title }),
      message: t(
        'It stops counting and leaves your lists. Your activities stay, and so does any badge that it gave you.',
      ),
      confirm: t('Remove quest'),
    });
    if (!sure) return;
    await commit(changeQuest, quest, { removed: true });
    navigation.goBack();
  });

  return renaming ? (
    <Card>
      <RenameForm
        title={quest.title}
        schema={questTitleSchema}
        onSave={title => commit(changeQuest, quest, { title })}
        onClose={() => setRenaming(false)}
      />
    </Card>
  ) : (
    <>
      <Notice tone="error" message={remove.error} />
      <Inline>
        <Button
          grow
          kind="secondary"
          label={t('Rename')}
          onPress={() => setRenaming(true)}
        />
        <Button
          grow
          kind="danger"
          label={t('Remove')}
          busy={remove.busy}
          onPress={() => remove.run()}
        />
      </Inline>
    </>
  );
}
