// Runs Expo's command line with no account, telemetry or downloads.
import { spawnSync } from 'node:child_process';
import './prepare.mjs';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { status } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...process.argv.slice(2)], { env, stdio: 'inherit' });
process.exit(status ?? 1);
