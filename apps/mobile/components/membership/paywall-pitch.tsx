import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { typography } from '@/constants/theme';
import { HeroPanel } from './hero-panel';

const BENEFITS = [
  { name: 'training', icon: 'barbell' },
  { name: 'meals', icon: 'restaurant' },
  { name: 'advice', icon: 'chatbubble-ellipses' },
  { name: 'community', icon: 'people' },
] as const;

export function PaywallPitch() {
  const { t } = useTranslation('membership');
  return (
    <HeroPanel>
      <Text variant="heading" tone="onPrimary" maxFontSizeMultiplier={1.5} style={typography.title}>
        {t('paywall.title')}
      </Text>
      <Stack gap="xs">
        {BENEFITS.map(({ name, icon }) => (
          <Row key={name}>
            <Icon name={icon} size={18} tone="onPrimary" />
            <Text variant="label" tone="onPrimary">
              {t(`paywall.benefits.${name}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </HeroPanel>
  );
}
