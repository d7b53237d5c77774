import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { startServer } from './support/server';

test('a browser reports an error without its message or its page', async ({ page }) => {
  const received = [];
  const receiver = createServer(async (request, response) => {
    received.push([request.url, ...request.rawHeaders, await text(request)].join('\n'));
    response.setHeader('Access-Control-Allow-Origin', '*').end('{}');
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  const SENTRY_DSN = `http://key@127.0.0.1:${receiver.address().port}/1`;
  const server = await startServer({ command: 'serve', env: { SENTRY_DSN } });
  try {
    await page.goto(`${server.url}/sign-in?child=Aylin`);
    await page.waitForFunction(() => window.onerror !== null);
    await page.evaluate(() => {
      setTimeout(() => {
        throw new RangeError('Aylin has a fever');
      });
    });
    await expect.poll(() => received.join()).toContain('"type":"RangeError"');
    expect(received.join()).not.toMatch(/Aylin|sign-in/);
  } finally {
    receiver.close().closeAllConnections();
    await server.stop();
  }
});
