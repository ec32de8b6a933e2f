// Finds a Chromium for the tests and the benchmark, and installs one where there is none.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

function find() {
  const onPath = (process.env.PATH ?? '').split(path.delimiter).flatMap(folder => ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(folder, name)));
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(file => file && existsSync(file));
}

export function ensureBrowser() {
  if (!find()) {
    try {
      execSync('npx playwright install chromium', { stdio: 'inherit', timeout: 300_000 });
    }
    catch {
      const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
      execSync(`${sudo}apt-get update && ${sudo}apt-get install -y chromium`, { stdio: 'inherit' });
    }
  }
  return find();
}
