import type { Course, Shortfall, WeighDay } from '@coaching/core/calculator/course';
import { formatChange } from '@coaching/core/text/numbers';
import { shiftDay } from '@coaching/core/time/calendar';
import { formatDay } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';

export function CourseCard({ course, days }: { course: Course | Shortfall; days: readonly WeighDay[] }) {
  const { t } = useTranslation('calculator');
  const last = days.at(-1);

  if (!('verdict' in course)) {
    const { missingResults, missingDays } = course;
    const sentences = [
      t('course.needs'),
      missingResults > 0 && t('course.missingResults', { count: missingResults }),
      missingDays > 0 && last && t('course.weighFrom', { date: formatDay(shiftDay(last.day, missingDays)) }),
    ];
    return (
      <Section title={t('course.title')}>
        <Banner text={sentences.filter(Boolean).join(' ')} />
      </Section>
    );
  }

  return (
    <Section title={t('course.title')}>
      <Banner
        tone={course.verdict === 'onCourse' ? 'success' : 'info'}
        text={t(`course.${course.verdict}`)}
      />
      <Row wrap>
        <Tile
          label={t('course.actual')}
          value={formatChange(course.weeklyKg, 'kg')}
          hint={t('course.perWeek')}
          tone="primary"
        />
        <Tile
          label={t('course.planned')}
          value={formatChange(course.plannedWeeklyKg, 'kg')}
          hint={t('course.perWeek')}
        />
      </Row>
      <Text variant="meta">
        {t('course.basis', { from: formatDay(course.from), to: formatDay(course.to) })}
      </Text>
    </Section>
  );
}
