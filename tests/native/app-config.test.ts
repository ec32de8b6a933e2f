import type { ExpoConfig } from 'expo/config';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

function jsonFrom<Result>(command: string, env: Record<string, string> = {}): Result {
  const output = execFileSync('npx', ['--no', '--', ...command.split(' '), '--json'], {
    cwd: ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  return JSON.parse(output);
}

type LinkedModule = { packageName: string; pods: { podName: string; podspecDir: string }[]; modules: { class: string }[] };

const linked = jsonFrom<{ modules: LinkedModule[] }>('expo-modules-autolinking resolve -p apple').modules;
const { ios = {}, locales = {} } = jsonFrom<ExpoConfig>('expo config --type introspect', { IOS_BUNDLE_ID: 'org.example.wall' });
const infoPlist: Record<string, unknown> = ios.infoPlist ?? {};

const USAGE_KEYS = ['NSHomeKitUsageDescription', 'NSLocationWhenInUseUsageDescription'];

// Without a podspec, autolinking drops a local module in silence.
it('autolinking resolves the HomeKit pod and its module', () => {
  expect(linked.find(({ packageName }) => packageName === 'homekit-driver')).toMatchObject({
    pods: [{ podName: 'HomeKitDriver' }],
    modules: [{ class: 'HomeKitDriverModule' }],
  });
});

it('asks for the HomeKit entitlement and no other', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.homekit': true });
});

it('takes the bundle identifier from the environment', () => {
  expect(ios.bundleIdentifier).toBe('org.example.wall');
});

it('has usage texts for HomeKit and for location while in use, and for nothing else', () => {
  // The development launcher adds a text for the local network, and strips it from release builds.
  const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription') && !String(infoPlist[key]).includes('Expo Dev Launcher'));
  expect(keys.sort()).toEqual(USAGE_KEYS);
  expect(Object.fromEntries(keys.map(key => [key, infoPlist[key]]))).toEqual(locales.en);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

it.each(['en', 'de'])('supports %s, with its own usage texts', (language) => {
  expect(infoPlist.CFBundleLocalizations).toContain(language);
  // Expo writes these between double quotes without escaping them.
  expect(locales[language]).toEqual(Object.fromEntries(USAGE_KEYS.map(key => [key, expect.stringMatching(/^[^"]+$/)])));
});

it('rotates on iPad and iPhone, allows Split View, and follows the system appearance', () => {
  expect(ios.supportsTablet).toBe(true);
  expect(infoPlist).toMatchObject({ UIRequiresFullScreen: false, UIUserInterfaceStyle: 'Automatic' });
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
});

describe('the privacy manifest', () => {
  it('declares no tracking and no collected data', () => {
    expect(ios.privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [], NSPrivacyCollectedDataTypes: [] });
  });

  it('gives a reason for each kind of API that React Native and the linked Expo modules declare', () => {
    const folders = [path.join(ROOT, 'node_modules/react-native'), ...linked.flatMap(({ pods }) => pods.map(pod => pod.podspecDir))];
    const used = folders
      .flatMap(folder => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file => path.join(folder, file)))
      .filter(file => file.endsWith('.xcprivacy'))
      .flatMap(file => readFileSync(file, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? []);
    const explained = ios.privacyManifests?.NSPrivacyAccessedAPITypes?.filter(type => type.NSPrivacyAccessedAPITypeReasons.length > 0);
    expect(new Set(explained?.map(type => type.NSPrivacyAccessedAPIType))).toEqual(new Set(used));
  });
});
