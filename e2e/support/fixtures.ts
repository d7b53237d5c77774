/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern */
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createFamily, signInToApi, type Api, type Who } from './api';
import { startServer, type ServerOptions, type TestServer } from './server';
import { newVisitor, type VisitOptions } from './visitors';

export { DEMO_PASSWORD, guestApi } from './api';
export { TODAY } from './server';
export { PHONE, SMALL_PHONE } from './visitors';
export { expect };

type OpenOptions = VisitOptions & { path?: string; server?: TestServer };

export type Fixtures = {
  /** A page in a browser profile of its own: `newcomer`, `guest`, a demo login or an account. */
  openAs(who: Who, options?: OpenOptions): Promise<Page>;
  apiAs(who: Who, server?: TestServer): Promise<Api>;
  newFamily(options?: { keepIssuedPassword?: boolean }): ReturnType<typeof createFamily>;
  /** A server for this test alone, which it may stop. */
  ownServer(options?: ServerOptions): Promise<TestServer>;
};

/** The browser logs every refused or lost request, which tests cause on purpose. */
const EXPECTED_LOG = /Failed to load resource|WebSocket connection to/;

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async openAs({ browser, server: shared }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (who, { path = '/', server = shared, ...options } = {}) => {
      const context = await newVisitor(browser, server.url, who, options);
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? String(fault.error())));
      context.on('console', (log) => {
        if (log.type() === 'error' && !EXPECTED_LOG.test(log.text())) faults.push(log.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'errors on a page').toEqual([]);
  },

  apiAs: ({ server: shared }, provide) =>
    provide((who, server = shared) => signInToApi(server.url, who)),

  newFamily: ({ server }, provide) => provide((options) => createFamily(server.url, options)),

  async ownServer({}, provide) {
    const servers: TestServer[] = [];
    await provide(async (options) => {
      const server = await startServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});

/** Fails on any breach of WCAG 2.1 A or AA that axe can see. */
export async function expectAccessible(page: Page) {
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
  const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
  );
  expect(found).toEqual([]);
}

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** Waits until the app has fetched its code in the background, as it must before going offline. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => performance.getEntriesByName('code-preloaded').length > 0);
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const code = performance
          .getEntriesByType('resource')
          .filter(({ name }) => name.includes('/assets/'));
        const kept = await Promise.all(
          code.map(({ name }) => caches.match(name, { ignoreVary: true })),
        );
        return navigator.serviceWorker.controller !== null && kept.every(Boolean);
      }),
    )
    .toBe(true);
}
