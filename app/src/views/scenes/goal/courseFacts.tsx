import type { FoundCourse } from '@eqt/core/goals/course';
import { formatDistance, formatHeight } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

interface Props {
  courses: FoundCourse[];
  chosen: FoundCourse;
  onChoose: (course: FoundCourse) => void;
}

/** What was read from the file. */
export function CourseFacts({
  courses,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { climbM, checkpoints } = chosen.course;
  const between = checkpoints.slice(1, -1);
  return (
    <Card title={t('In the file')}>
      {courses.length > 1 && (
        <Choices
          label={t('Course')}
          value={courses.indexOf(chosen)}
          onSelect={index => onChoose(courses[index]!)}
          options={courses.map(({ name, lengthM }, value) => ({
            value,
            label: `${name} · ${formatDistance(lengthM, units, 0)}`,
          }))}
        />
      )}
      <StatRow
        icon="trail-sign-outline"
        label={t('Length')}
        value={formatDistance(chosen.lengthM, units, 1)}
      />
      <StatRow
        icon="trending-up"
        label={t('Climb')}
        value={climbM === null ? t('No heights') : formatHeight(climbM, units)}
      />
      <StatRow
        icon="location-outline"
        label={t('Checkpoints')}
        value={String(between.length)}
      />
      <AppText variant="small" color="muted" italic numberOfLines={4}>
        {between.map(({ name }) => name).join(' · ') ||
          t(
            'No named waypoint lies on the way, so its milestones are 25, 50 and 75%.',
          )}
      </AppText>
    </Card>
  );
}
