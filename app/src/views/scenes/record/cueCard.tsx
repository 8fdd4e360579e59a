import type { Units } from '@eqt/core/api/common';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { useUnits } from '~/util/hooks/useProfile';
import {
  changeCueSettings,
  type CueSettings,
  type Interval,
} from '~/lib/cues/settings';
import { say } from '~/lib/cues/voice';
import { commit } from '~/lib/data/commit';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { Icon } from '~/views/components/icon';
import { ListRow } from '~/views/components/list/row';
import { ToggleRow } from '~/views/components/list/toggleRow';
import { Notice } from '~/views/components/notice';
import { useCueSettings } from './useCues';

const INTERVALS: (Interval | null)[] = [
  null,
  ...[1, 5, 10].map((amount): Interval => ({ of: 'distance', amount })),
  ...[20, 30, 60].map((amount): Interval => ({ of: 'time', amount })),
];

function labelOf(interval: Interval | null, units: Units): string {
  if (!interval) return t('Never');
  const { of, amount } = interval;
  return of === 'time' ? t('{{amount}} min', { amount }) : `${amount} ${units}`;
}

function summaryOf(
  { alerts, speech, every }: CueSettings,
  units: Units,
): string {
  if (speech && every)
    return t('Speaks at checkpoints, and every {{interval}}', {
      interval: labelOf(every, units),
    });
  if (speech) return t('Speaks at checkpoints');
  return alerts ? t('Buzzes at checkpoints') : t('Off');
}

export function CueCard(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const settings = useCueSettings().data;
  const [open, setOpen] = useState(false);
  const change = useAction((fields: Partial<CueSettings>) =>
    commit(changeCueSettings, fields),
  );
  // Hearing it at once shows that the phone has a voice, and how loud it is.
  const sample = useAction(() => say(t('Spoken cues are on.')));
  if (!settings) return null;

  return (
    <>
      <Card flush>
        <ListRow
          icon={
            settings.speech ? 'volume-high-outline' : 'notifications-outline'
          }
          title={t('In your pocket')}
          subtitle={summaryOf(settings, units)}
          aria-expanded={open}
          right={
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="muted"
            />
          }
          onPress={() => setOpen(!open)}
        />
        {open && (
          <>
            <ToggleRow
              title={t('Buzz and notify')}
              subtitle={t("At your quests' checkpoints and finish lines")}
              value={settings.alerts}
              onChange={alerts => change.run({ alerts })}
            />
            <ToggleRow
              title={t('Speak')}
              subtitle={t('Says where you are, over lowered music')}
              value={settings.speech}
              onChange={speech => {
                void change.run({ speech });
                if (speech) void sample.run();
              }}
            />
          </>
        )}
        {open && settings.speech && (
          <ListRow
            title={t('Say distance and time every')}
            subtitle={t('It doubles as a reminder to eat and drink')}
          >
            <View style={styles.choices}>
              <Choices
                label={t('Say distance and time every')}
                options={INTERVALS.map(interval => {
                  const label = labelOf(interval, units);
                  return { label, value: label };
                })}
                value={labelOf(settings.every, units)}
                onSelect={label =>
                  change.run({
                    every: INTERVALS.find(one => labelOf(one, units) === label),
                  })
                }
              />
            </View>
          </ListRow>
        )}
      </Card>
      <Notice tone="error" message={change.error} />
      <Notice
        tone="warning"
        message={
          settings.speech && sample.error
            ? t(
                'This device could not speak. Check its text-to-speech settings.',
              )
            : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ choices: { paddingVertical: SPACE.s } });
