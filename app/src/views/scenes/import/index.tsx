import type { Import } from '@eqt/core/api/imports';
import { DAY_MS } from '@eqt/core/time';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { serverNow } from '~/lib/clock';
import { useStravaLink } from '~/lib/strava/useStravaLink';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';
import { StravaConnect } from '~/views/components/stravaConnect';
import { EarlierImports } from './earlier';
import { FileSection } from './fileSection';
import { Report } from './report';
import { StravaForm, type Range } from './stravaForm';
import { isUnfinished, useImports } from './useImports';
import { useWalks } from './useWalks';
import { WalksSwitch } from './walksSwitch';

const isCurrent = (report: Import): boolean =>
  isUnfinished(report) || serverNow() - Date.parse(report.createdAt) < DAY_MS;

export function ImportScene(): ReactElement {
  const { t } = useTranslation();
  const page = useRef<ScrollView>(null);
  const link = useStravaLink();
  const { data: imports = [], error, reload } = useImports();
  const [chosenId, setChosenId] = useState<string>();
  const [older, setOlder] = useState<Import>();
  const [range, setRange] = useState<Range>('month');
  const walks = useWalks();

  const shown = [...imports, ...(older ? [older] : [])].find(each =>
    chosenId ? each.id === chosenId : isCurrent(each),
  );
  function show(id: string): void {
    setChosenId(id);
    reload();
    page.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen fixed>
      <ScrollView
        ref={page}
        tabIndex={0}
        contentContainerStyle={{ padding: SPACE.l, gap: SPACE.m }}
      >
        {shown && (
          <Report
            key={shown.id}
            report={shown}
            walks={walks}
            onChanged={reload}
          />
        )}
        {chosenId && !shown && !error && <Skeleton />}
        <Notice
          tone="error"
          message={error}
          action={{ label: t('Try again'), onPress: reload }}
        />
        <WalksSwitch {...walks} />
        <Card title={t('Import from Strava')}>
          {link === undefined ? (
            <Skeleton />
          ) : link && !link.reconnect ? (
            <StravaForm
              range={range}
              onRange={setRange}
              scope={link.scope}
              occupied={imports.some(
                each => each.kind === 'strava' && isUnfinished(each),
              )}
              onStarted={show}
            />
          ) : (
            <StravaConnect reconnect={link?.reconnect} />
          )}
        </Card>
        <FileSection onStarted={show} />
        <EarlierImports
          latest={imports}
          shownId={shown?.id}
          onChoose={report => {
            setOlder(report);
            show(report.id);
          }}
        />
      </ScrollView>
    </Screen>
  );
}
