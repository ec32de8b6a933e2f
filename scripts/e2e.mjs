// Builds the web app and runs Playwright on it, passing the arguments on.
import { execSync, spawnSync } from 'node:child_process';

if (!process.env.SKIP_BUILD)
  execSync('npm run build:web', { stdio: 'inherit' });

// Imported after the build, which installs the packages that it needs.
const { ensureBrowser } = await import('./browser.mjs');
const env = { ...process.env, CHROMIUM_PATH: ensureBrowser() };
const { status } = spawnSync(process.execPath, ['node_modules/@playwright/test/cli.js', 'test', ...process.argv.slice(2)], { env, stdio: 'inherit' });
process.exit(status ?? 1);
