import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const HERMES_MAGIC = 'c61fbc03c103191f';

// Hermes's compiler comes for x64 Linux and for macOS only.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

(hasCompiler ? it : it.skip)('the iOS release bundle is Hermes bytecode, with the HomeKit driver and without the stand-in', () => {
  mkdirSync('.expo', { recursive: true });
  const output = mkdtempSync('.expo/ios-');
  try {
    execFileSync(process.execPath, ['scripts/expo.mjs', 'export', '--platform', 'ios', '--output-dir', output], { env: { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined }, stdio: 'pipe' });
    const folder = path.join(output, '_expo/static/js/ios');
    const [file] = readdirSync(folder);
    const bundle = readFileSync(path.join(folder, file));
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
    expect(['HomeKitDriver', 'standIn', 'Maple Street', 'neverConfirm'].filter(text => bundle.includes(text))).toEqual(['HomeKitDriver']);
  }
  finally {
    rmSync(output, { recursive: true });
  }
}, 900_000);
