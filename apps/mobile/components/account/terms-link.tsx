import { serviceApi } from '@coaching/core/service/contract';
// In a browser, expo-linking would leave the page and lose what was typed; this opens a new tab.
import { Linking } from 'react-native';
import { TextLink } from '@/components/ui/text-link';
import { useResource } from '@/hooks/use-resource';

export function TermsLink({ label }: { label: string }) {
  const termsUrl = useResource(serviceApi.info).data?.termsUrl;
  return termsUrl ? <TextLink label={label} onPress={() => void Linking.openURL(termsUrl)} /> : null;
}
