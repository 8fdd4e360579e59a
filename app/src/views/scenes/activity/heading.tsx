import { titleSchema, type Activity } from '@eqt/core/api/activities';
import { titleOf } from '@eqt/core/duplicates/borrow';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { formatDay, formatMoment } from '~/util/dates';
import { SPORT_ICONS, sportName } from '~/util/sports';
import { ByHandChip } from '~/views/components/activityRow/byHandChip';
import { IconButton } from '~/views/components/button/iconButton';
import { Chip } from '~/views/components/chip';
import { Column, Inline } from '~/views/components/layout';
import { RenameForm } from '~/views/components/renameForm';
import { SyncChip } from '~/views/components/sync/chip';
import { AppText } from '~/views/components/text';

export function Heading({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);
  const { id, sport, startedAt, hiddenStart } = activity;
  const title = titleOf(activity);
  const when = hiddenStart ? formatDay(startedAt) : formatMoment(startedAt);

  if (isRenaming)
    return (
      <RenameForm
        title={title}
        schema={titleSchema}
        onSave={typed => commit(changeActivity, id, { title: typed })}
        onClose={() => setRenaming(false)}
      />
    );
  return (
    <Column gap="s">
      <Inline align="flex-start">
        <Column gap="none" grow>
          <AppText variant="title">{title}</AppText>
          <AppText variant="small" color="muted" italic>
            {when}
          </AppText>
        </Column>
        <IconButton
          icon="create-outline"
          label={t('Rename')}
          onPress={() => setRenaming(true)}
        />
      </Inline>
      <Inline wrap>
        <Chip icon={SPORT_ICONS[sport]} label={sportName(sport)} />
        <ByHandChip activity={activity} />
        <SyncChip subject={id} />
      </Inline>
    </Column>
  );
}
