import type { Person } from '@coaching/core/community/message';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Touchable } from '@/components/ui/touchable';

export function ProfileLink({ id, displayName, avatarUrl }: Person) {
  const { t } = useTranslation('community');
  return (
    <Touchable
      aria-label={t('profileOf', { name: displayName })}
      onPress={() => router.push(`/users/${id}`)}
      style={styles.link}
    >
      <Avatar name={displayName} url={avatarUrl} size={36} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
