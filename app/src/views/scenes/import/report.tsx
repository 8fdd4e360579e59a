import type { Import, Outcome } from '@eqt/core/api/imports';
import { formatAmount, formatProgress } from '@eqt/core/quests/format';
import { formatNumber } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { Card } from '~/views/components/card';
import { Icon, type IconName } from '~/views/components/icon';
import { Inline } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { AppText } from '~/views/components/text';
import { Came } from './came';
import { NextStep } from './nextStep';
import { ReportNotes, useDuplicateKinds } from './reportNotes';
import { ReportRows } from './reportRows';
import { Status } from './status';
import { isUnfinished } from './useImports';
import type { Walks } from './useWalks';

/** When nothing came in from a file, the reason is all that there is to read. */
function wholeAnswer(report: Import): Outcome | null {
  if (report.kind !== 'file' || report.imported + report.duplicates > 0)
    return null;
  const lists = ['unreadable', 'unsupported'] as const;
  return lists.find(outcome => report[outcome] > 0) ?? null;
}

export function Report({
  report,
  walks,
  onChanged,
}: {
  report: Import;
  walks: Walks;
  onChanged: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const [chosen, setOpen] = useState<Outcome | null>();
  const open = chosen === undefined ? wholeAnswer(report) : chosen;
  const outcomes: [Outcome, IconName, string][] = [
    ['imported', 'checkmark-done', t('Imported')],
    ['duplicates', 'copy-outline', t('Duplicates skipped')],
    [
      'unsupported',
      'fitness-outline',
      report.kind === 'file' ? t('Other sports and routes') : t('Other sports'),
    ],
    ['unreadable', 'help-circle-outline', t('Unreadable')],
  ];
  const duplicateKinds = useDuplicateKinds(report);

  return (
    <>
      <Card flush>
        <Status report={report} onChanged={onChanged} />
        {report.came && <Came {...report.came} />}
        {outcomes.map(([outcome, icon, title]) => {
          const count = report[outcome];
          const kinds = outcome === 'duplicates' ? duplicateKinds : undefined;
          const isOpen = open === outcome;
          return (
            <Fragment key={outcome}>
              <ListRow
                icon={icon}
                title={title}
                subtitle={kinds}
                accessibilityHint={kinds}
                aria-label={`${title}: ${formatNumber(count)}`}
                aria-expanded={isOpen}
                onPress={
                  count ? () => setOpen(isOpen ? null : outcome) : undefined
                }
                right={
                  <Inline>
                    <AppText variant="large" color={count ? 'accent' : 'muted'}>
                      {formatNumber(count)}
                    </AppText>
                    <Icon
                      name={isOpen ? 'chevron-up' : 'chevron-down'}
                      size={18}
                      color={count ? 'muted' : 'surface'}
                    />
                  </Inline>
                }
              />
              {isOpen && (
                <ReportRows
                  importId={report.id}
                  outcome={outcome}
                  version={count}
                />
              )}
            </Fragment>
          );
        })}
        <ReportNotes {...{ report, walks }} />
      </Card>
      {report.quests.length > 0 && (
        <Card title={t('Quests that moved')} flush>
          {report.quests.map(({ id, title, kind, target, before, after }) => (
            <ListRow
              key={id}
              icon={after >= target ? 'trophy' : 'flag'}
              title={title}
              subtitle={formatProgress(
                { kind, target, progress: after },
                units,
              )}
              right={
                <AppText color="accent" bold>
                  {(after > before ? '+' : '−') +
                    formatAmount(kind, Math.abs(after - before), units)}
                </AppText>
              }
              onPress={() => navigation.navigate('Quest', { enrollmentId: id })}
            />
          ))}
        </Card>
      )}
      {report.came && !isUnfinished(report) && <NextStep />}
    </>
  );
}
