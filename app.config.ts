import type { ExpoConfig } from 'expo/config';

// The texts of the system's permission prompts.
const usageTexts = {
  en: {
    NSHomeKitUsageDescription: 'Your home’s accessories, scenes and cameras appear on the dashboard, where you can control them.',
    NSLocationWhenInUseUsageDescription: 'Your approximate location sets the place for the weather widgets. It stays on this device.',
  },
  de: {
    NSHomeKitUsageDescription: 'Geräte, Szenen und Kameras deines Zuhauses erscheinen auf dem Dashboard und lassen sich dort steuern.',
    NSLocationWhenInUseUsageDescription: 'Dein ungefährer Standort legt den Ort für die Wetter-Widgets fest. Er bleibt auf diesem Gerät.',
  },
};

// Apple's "required reason" APIs that the libraries call, each with Apple's code for the reason.
const apiReasons = {
  // React Native, expo-file-system, and MMKV, which checks the size of its own files.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  // React Native, expo-constants and expo-localization.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  // React Native's timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // expo-file-system, which comes with Expo.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Homekit Dashboard',
  slug: 'homekit-dashboard',
  version: '0.2.0',
  platforms: ['ios', 'web'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: usageTexts,
  ios: {
    // An identifier belongs to one Apple team, so each team that signs the app sets its own.
    // The team is left unset: only then does `expo run:ios` ask for it and let Xcode create the profile.
    bundleIdentifier: process.env.IOS_BUNDLE_ID || 'com.example.homekitdashboard',
    supportsTablet: true,
    requireFullScreen: false,
    entitlements: { 'com.apple.developer.homekit': true },
    infoPlist: { ...usageTexts.en },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // An app built with Xcode 27 stops at launch without UIKit's scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(usageTexts) }],
    // The plugin adds a text for each of these unless it is told not to.
    ['expo-location', {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    }],
    ['expo-splash-screen', {
      image: './assets/splash.png',
      imageWidth: 128,
      backgroundColor: '#F9FAFB',
      dark: { image: './assets/splash.png', backgroundColor: '#09090B' },
    }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
