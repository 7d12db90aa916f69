import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Badge, type BadgeProps } from './badge';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';
import { Thumbnail } from './thumbnail';
import { Touchable } from './touchable';

type Props = {
  imageUrl?: string | null;
  icon?: IconName;
  title: string;
  meta?: string;
  badges?: readonly BadgeProps[];
  locked?: boolean;
  /** Sits beside the row's own button, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function MediaRow({
  imageUrl,
  icon = 'image-outline',
  title,
  meta,
  badges,
  locked,
  trailing,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const Body = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Body onPress={onPress} style={styles.body}>
        <Thumbnail url={imageUrl} icon={icon} />
        <Stack gap="xs" grow>
          <Text variant="cardTitle" numberOfLines={3}>
            {title}
          </Text>
          {meta ? (
            <Text variant="meta" numberOfLines={2}>
              {meta}
            </Text>
          ) : null}
          {badges?.length ? (
            <Row gap="xs" wrap>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          ) : null}
        </Stack>
        {locked && <Icon name="lock-closed" size={20} tone="muted" label={t('locked')} />}
      </Body>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  trailing: { paddingRight: spacing.sm },
});
