import { test as baseTest, expect } from '@playwright/test';

import { getPrintServerPort } from '../../../dev/server/ports';
import { AppDriver } from './AppDriver';

export { expect };

/** Every test fails on a console error, an uncaught exception, or a request beyond the app and the print server. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: [
    async ({ page, context, baseURL }, provideFixture) => {
      const { hostname, port } = new URL(baseURL as string);
      const allowedHosts = [`${hostname}:${port}`, `${hostname}:${getPrintServerPort(Number(port))}`];
      const violations: string[] = [];
      function checkUrl(url: string) {
        // blob: and data: URLs have an empty host.
        const { host } = new URL(url);
        if (host !== '' && !allowedHosts.includes(host)) violations.push(`Request to ${url}`);
      }
      context.on('request', (request) => checkUrl(request.url()));
      page.on('websocket', (socket) => checkUrl(socket.url()));
      page.on('pageerror', (error) => violations.push(`Uncaught ${error.stack}`));
      page.on(
        'console',
        (message) => message.type() === 'error' && violations.push(`console.error: ${message.text()}`),
      );

      await provideFixture(new AppDriver(page));

      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
