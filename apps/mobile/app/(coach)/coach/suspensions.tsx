import { moderationApi } from '@coaching/core/moderation/contract';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/community/person-row';
import { PagedList } from '@/components/data/paged-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';
import { request } from '@/services/api/client';

const lift = (id: string) => request(moderationApi.liftSuspension, { params: { id } });

export default function SuspensionsRoute() {
  const { t } = useTranslation('moderation');
  return (
    <Screen back title={t('suspensions')} scroll={false}>
      <PagedList
        list={useResource(moderationApi.suspensions)}
        row={(person) => <PersonRow person={person} label={t('lift')} act={lift} />}
        empty={
          <Notice
            icon="pause-circle-outline"
            title={t('noSuspensions.title')}
            text={t('noSuspensions.text')}
          />
        }
      />
    </Screen>
  );
}
