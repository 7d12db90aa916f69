import type { MemberAccount } from '@coaching/core/membership/admin-contract';
import { displayStateOf } from '@coaching/core/membership/display';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { now } from '@/services/clock';
import { StatusBadge } from '../status';

export function openMember(email: string): void {
  router.push({ pathname: '/coach/members/detail', params: { email } });
}

export function AccountRow({ account, onPress }: { account: MemberAccount; onPress?: () => void }) {
  const { t } = useTranslation('membership');
  const staffRoles = account.roles.filter((role) => role !== 'member' && role !== 'partner');
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={account.displayName} size={44} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="cardTitle">{account.displayName}</Text>
            <Text variant="meta">{account.email}</Text>
          </Stack>
          <Row gap="xs" wrap>
            <StatusBadge state={displayStateOf(account.membership, now())} />
            {staffRoles.map((role) => (
              <Badge key={role} tone="primary" label={t(`admin.roles.${role}`)} />
            ))}
            {account.suspended && <Badge tone="error" label={t('admin.suspended')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
