import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useSubmit } from '~/hooks/useSubmit';
import { Button } from '../button';
import { FormField } from '../field/formField';
import { Column, Inline } from '../layout';
import { Notice } from '../notice';

interface Props {
  title: string;
  schema: z.ZodString;
  onSave: (title: string) => Promise<unknown>;
  onClose: () => void;
}

export function RenameForm({
  title,
  schema,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ title: schema })),
    defaultValues: { title },
  });
  useLeaveGuard(form.formState.isDirty);
  const save = useSubmit(form, async edit => {
    if (edit.title !== title) await onSave(edit.title);
    onClose();
  });

  return (
    <Column gap="s">
      <FormField
        control={form.control}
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
