import { importsApi, type MemberImport } from '@coaching/core/imports/contract';
import { formatNumber } from '@coaching/core/text/numbers';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { goBack } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useImportProgress } from '@/hooks/imports/use-import-progress';
import { useAction } from '@/hooks/use-action';
import { request } from '@/services/api/client';

function Outcome({ id, state, done, total, counts }: MemberImport) {
  const { t } = useTranslation(['imports', 'common']);
  const retry = useAction(() => request(importsApi.confirmMembers, { params: { id } }));
  if (counts) {
    return (
      <>
        <Banner tone="success" title={t('members.done')} text={t('members.doneText')} />
        <Card>
          {(['added', 'extended', 'unchanged'] as const).map((kind) => (
            <Fact key={kind} label={t(`members.${kind}`)} value={formatNumber(counts[kind])} />
          ))}
        </Card>
        <Button label={t('common:done')} onPress={goBack} />
      </>
    );
  }
  if (state !== 'running') {
    return (
      <Banner
        tone="error"
        text={t('members.failed')}
        action={{ label: t('common:retry'), onPress: retry.run }}
      />
    );
  }
  return (
    <Card gap="md">
      <Text variant="heading">{t('members.running')}</Text>
      <ProgressBar value={done / total} label={t('members.running')} />
      <Text>{t('members.progress', { done, total })}</Text>
      <Text variant="meta">{t('members.mayLeave')}</Text>
    </Card>
  );
}

export function MemberProgressScreen({ id }: { id: string }) {
  const { t } = useTranslation('imports');
  const progress = useImportProgress(id);
  return (
    <Screen back title={t('members.title')}>
      <Loaded resource={progress}>{(value) => <Outcome {...value} />}</Loaded>
    </Screen>
  );
}
