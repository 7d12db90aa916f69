import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppFrame } from '@/components/ui/app-frame';
import { STACK_OPTIONS } from '@/components/ui/stack-options';
import { useSession } from '@/hooks/use-session';
import '@/services/plain-http';

export { CrashScreen as ErrorBoundary } from '@/components/ui/crash-screen';

void preventAutoHideAsync();

export default function RootLayout() {
  const signedIn = useSession();
  useEffect(() => {
    if (signedIn !== undefined) hide();
  }, [signedIn]);

  return (
    <AppFrame>
      {signedIn !== undefined && (
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(member)" />
            <Stack.Screen name="(coach)" />
            <Stack.Screen name="(lawyer)" />
            <Stack.Screen name="(partner)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)/sign-in" />
            <Stack.Screen name="(auth)/register" />
          </Stack.Protected>
        </Stack>
      )}
    </AppFrame>
  );
}
