import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { accountApi } from '@coaching/core/account/contract';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../testing/postgres';
import { startProcess } from '../testing/process';
import { eventually } from '../testing/server';
import { emptyStorage } from '../testing/shared-server';

test('mail asked for while the mail server is down goes out once it is up, also over a restart', async () => {
  const port = await freePort();
  const env = {
    ...(await emptyStorage()),
    PUBLIC_URL: 'https://example.com',
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  };
  const first = await startProcess('serve', env);
  await first.visitor.call(accountApi.requestLink, { body: { email: 'jana@example.com' } });
  await eventually(() => first.output().includes('ECONNREFUSED'));
  await first.stop();

  const letters = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    onData: (stream, { envelope }, done) =>
      text(stream).then((content) => (letters.push({ to: envelope.rcptTo[0].address, content }), done())),
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const second = await startProcess('serve', env);
  onTestFinished(async () => (await second.stop(), smtp.close()));

  await eventually(() => letters.length > 0);
  expect(letters).toMatchObject([
    { to: 'jana@example.com', content: expect.stringContaining('example.com/new-password') },
  ]);
  expect(first.output() + second.output()).not.toMatch(/token|jana@/);
});
