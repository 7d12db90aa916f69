import { importsApi, type MemberPreview } from '@coaching/core/imports/contract';
import type { MemberListOptions } from '@coaching/core/imports/members/options';
import { lastDayOfAccess } from '@coaching/core/membership/period';
import { formatNumber } from '@coaching/core/text/numbers';
import { formatDay } from '@coaching/core/time/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { SheetPreview } from '@/hooks/imports/use-sheet-preview';
import { useAction } from '@/hooks/use-action';
import { request } from '@/services/api/client';
import { MemberQuestions } from './member-questions';
import { PreviewScreen } from './preview-screen';
import { ProblemList } from './problem-list';

type Props = { preview: MemberPreview; sheet: SheetPreview<MemberPreview, MemberListOptions> };

function ListedMemberCard({ member }: { member: MemberPreview['firstMembers'][number] }) {
  const { t } = useTranslation('imports');
  const isActive = member.status === 'active';
  const date = formatDay(lastDayOfAccess(member.expiresAt));
  return (
    <Card accessible gap="xs">
      <Text variant="label">{member.email}</Text>
      <Text variant="meta" tone={isActive ? 'success' : 'muted'}>
        {t(isActive ? 'members.until' : 'members.endedOn', { date })}
      </Text>
    </Card>
  );
}

export function MemberPreviewScreen({ preview, sheet }: Props) {
  const { t } = useTranslation('imports');
  const { id, activeCount, expiredCount, problemCount, firstMembers } = preview;
  const total = activeCount + expiredCount;
  const [part, setPart] = useState<'members' | 'problems'>('members');
  const confirm = useAction(async () => {
    await request(importsApi.confirmMembers, { params: { id } });
    router.setParams({ id });
  });

  const summary = (
    <>
      <MemberQuestions sheet={sheet} />
      <Card>
        <Fact label={t('members.active')} value={formatNumber(activeCount)} />
        <Fact label={t('members.expired')} value={formatNumber(expiredCount)} />
        <Fact label={t('members.skipped')} value={formatNumber(problemCount)} />
      </Card>
    </>
  );
  const footer = (
    <Button
      label={t('members.confirm', { count: total })}
      disabled={total === 0}
      busy={confirm.busy || sheet.reading?.busy}
      onPress={confirm.run}
    />
  );

  return (
    <PreviewScreen title={t('members.title')} sheet={sheet} footer={footer}>
      <Segments
        label={t('sections')}
        value={part}
        onChange={setPart}
        options={[
          { value: 'members', label: t('members.list') },
          { value: 'problems', label: t('members.problems', { count: problemCount }) },
        ]}
      />
      {part === 'problems' ? (
        <ProblemList {...preview} whenNone={t('members.noProblems')} />
      ) : (
        <List
          data={firstMembers}
          header={summary}
          renderItem={({ item }) => <ListedMemberCard member={item} />}
          empty={<Notice icon="people-outline" title={t('members.nobody')} />}
          footer={
            total > firstMembers.length && (
              <Text variant="meta" center>
                {t('shownOf', { shown: firstMembers.length, total })}
              </Text>
            )
          }
        />
      )}
    </PreviewScreen>
  );
}
