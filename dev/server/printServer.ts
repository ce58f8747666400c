import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Browser } from '@playwright/test';

import type { PageLayout } from '../../src/domain/reports/pageLayout';
import { launchChromium, printHtml } from './chromium';
import { getPrintServerPort } from './ports';

/** Converts posted `{ html, layout }` to a PDF. Listens on loopback and serves only the app on `appPort`. */
export function startPrintServer(appPort: number): Server {
  const allowedOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
  let browserPromise: Promise<Browser> | undefined;

  const server = createServer(async (request, response) => {
    const origin = request.headers.origin ?? '';
    if (request.method !== 'POST' || !allowedOrigins.includes(origin)) {
      response.writeHead(403).end(`Expected a POST request from ${allowedOrigins.join(' or ')}`);
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', origin);
    try {
      const { html, layout } = (await json(request)) as { html: string; layout: PageLayout };
      browserPromise ??= launchChromium();
      const pdf = await printHtml(await browserPromise, html, layout);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end((error as Error).message);
    }
  });
  server.on('close', () => void browserPromise?.then((browser) => browser.close()).catch(() => undefined));
  return server.listen(getPrintServerPort(appPort), '127.0.0.1');
}
