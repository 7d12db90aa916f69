import type { Page } from '@playwright/test';
import { accountApi } from '@coaching/core/account/contract';
import { createClient } from '../../apps/server/src/testing/client';

export const PHONE = {
  // Playwright cannot intercept what passes through one.
  serviceWorkers: 'block' as const,
  viewport: { width: 360, height: 740 },
  locale: 'sk-SK',
  timezoneId: 'Europe/Bratislava',
};

/** Opens the app with the user already signed in on this device, as after an earlier sign-in. */
export async function openAs(page: Page, server: { url: string }, { token }: { token: string }, path = '/') {
  const me = await createClient(server.url, token).call(accountApi.me);
  await page.goto(`${server.url}/v1/health`);
  await page.evaluate(
    ([token, me]) => {
      localStorage.setItem('v1/credentials', JSON.stringify({ token, accountId: me.id }));
      localStorage.setItem(`v1/${me.id}/me`, JSON.stringify(me));
    },
    [token, me] as const,
  );
  await page.goto(server.url + path);
}
