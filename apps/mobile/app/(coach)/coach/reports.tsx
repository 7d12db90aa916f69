import { moderationApi, REPORT_STATUSES, type Report } from '@coaching/core/moderation/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/data/paged-list';
import { ReportCard } from '@/components/moderation/report-card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useResource } from '@/hooks/use-resource';

export default function ReportsRoute() {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<Report['status']>('open');
  const statuses = REPORT_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));
  return (
    <Screen back title={t('title')} scroll={false}>
      <Segments options={statuses} value={status} onChange={setStatus} />
      <PagedList
        list={useResource(moderationApi.reports, { query: { status } })}
        row={(report) => <ReportCard report={report} />}
        empty={<Notice icon="flag-outline" title={t('noReports.title')} text={t('noReports.text')} />}
      />
    </Screen>
  );
}
