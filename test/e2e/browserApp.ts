import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium, type Page } from 'playwright-core';

import { startDevServer } from './startDevServer';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

let server;
let browser;
let pageErrors: Error[];

/** A fresh installation in each test, because the browser preview keeps its data in memory. */
export let page: Page;

beforeAll(async () => {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  browser = await chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
  server = await startDevServer();
  const firstPage = await browser.newPage();
  await firstPage.goto(server.url, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await firstPage.close();
}, FIRST_BUNDLE_TIMEOUT_MS);

beforeEach(async () => {
  page = await browser.newPage({ viewport: { width: 390, height: 844 }, hasTouch: true });
  pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto(server.url);
});

afterEach(async () => {
  await page.close();
  expect(pageErrors).toEqual([]);
});

afterAll(() => Promise.all([browser?.close(), server?.stop()]));

export function pressButton(name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function downloadFile(buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(buttonName)]);
  return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
