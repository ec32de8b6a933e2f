import { expect, test } from '@playwright/test';
import { soak } from './support/soak';

const rounds = Number(process.env.SOAK_ROUNDS ?? 20);

// V8 counts the machine code of its compilers as heap, and adds to it for hours. Hermes only interprets.
test.use({ launchOptions: { executablePath: process.env.CHROMIUM_PATH, args: ['--js-flags=--no-turbofan --no-maglev --no-sparkplug'] } });

test(`after ${rounds} rounds of a panel's day, the tiles are true and nothing has piled up`, async ({ browser, baseURL }) => {
  test.setTimeout(240_000 + rounds * 6000);
  const { warm, end } = await soak(browser, baseURL, rounds);
  process.stdout.write(`soak: ${JSON.stringify({ warm, end })}\n`);
  expect([end.timers, end.subscriptions]).toEqual([warm.timers, warm.subscriptions]);
  expect(end.heapMb).toBeLessThan(warm.heapMb * 1.1);
});
