import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

// Hermes's compiler comes for x64 Linux and for macOS only.
export const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

export const EXPORT_TIMEOUT_MS = 900_000;

/** The JavaScript of an iOS release, as Hermes bytecode. */
export function exportReleaseBundle() {
  mkdirSync('.expo', { recursive: true });
  const output = mkdtempSync('.expo/ios-');
  const env = { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined };
  try {
    execFileSync(process.execPath, ['scripts/expo.mjs', 'export', '--platform', 'ios', '--output-dir', output], { env, stdio: 'pipe' });
    const folder = path.join(output, '_expo/static/js/ios');
    return readFileSync(path.join(folder, readdirSync(folder)[0]));
  }
  finally {
    rmSync(output, { recursive: true });
  }
}
