import { accountApi } from '@coaching/core/account/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startProcess } from '../testing/process';
import { eventually } from '../testing/server';
import { emptyStorage } from '../testing/shared-server';
import { createSmtp } from '../testing/smtp';

test('mail asked for while the mail server is down goes out once it is up, also over a restart', async () => {
  const smtp = await createSmtp();
  const env = {
    ...(await emptyStorage()),
    PUBLIC_URL: 'https://example.com',
    SMTP_URL: smtp.url,
  };
  const first = await startProcess('serve', env);
  await first.visitor.call(accountApi.requestLink, { body: { email: 'jana@example.com' } });
  await eventually(() => first.output().includes('ECONNREFUSED'));
  await first.stop();

  await smtp.listen();
  const second = await startProcess('serve', env);
  onTestFinished(async () => (await second.stop(), smtp.close()));

  await eventually(() => smtp.letters.length > 0);
  expect(smtp.letters).toMatchObject([
    { to: 'jana@example.com', content: expect.stringContaining('example.com/new-password') },
  ]);
  expect(first.output() + second.output()).not.toMatch(/token|jana@/);
});
