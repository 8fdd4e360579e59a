import { titleSchema } from '@eqt/core/api/activities';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '~/hooks/useAction';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { changeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { Button } from '~/views/components/button';
import { FormField } from '~/views/components/field/formField';
import { Column, Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';

interface Props {
  id: string;
  title: string;
  onClose: () => void;
}

const resolver = zodResolver(z.object({ title: titleSchema }));

export function RenameForm({ id, title, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { title },
  });
  useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async edit => {
      if (edit.title !== title) await commit(changeActivity, id, edit);
      onClose();
    }),
  );

  return (
    <Column gap="s">
      <FormField
        control={control}
        name="title"
        label={t('Title')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <Notice tone="error" message={save.error} />
      <Inline>
        <Button
          grow
          small
          kind="secondary"
          label={t('Cancel')}
          onPress={onClose}
        />
        <Button
          grow
          small
          label={t('Save title')}
          busy={save.busy}
          onPress={() => save.run()}
        />
      </Inline>
    </Column>
  );
}
