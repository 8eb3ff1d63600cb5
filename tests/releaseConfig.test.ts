// Generates the native projects in a temporary directory, and checks what a release would contain.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '@/domain/language';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const NODE_MODULES = path.join(REPOSITORY_ROOT, 'node_modules');
const PREBUILD_INPUTS = ['package.json', 'app.json', 'assets', 'modules', 'plugins'];

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Tanksum/Info.plist';

let projectDirectory: string;

function runCommand(scriptName: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(scriptName), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the file's text, without the whitespace between XML tags. */
function readProjectFile(filePath: string): string {
  return fs.readFileSync(path.resolve(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

function listPackageDirectories(parentDirectory: string): string[] {
  return fs.readdirSync(parentDirectory).flatMap((name) => {
    const directory = path.join(parentDirectory, name);
    return name.startsWith('@') ? listPackageDirectories(directory) : [directory];
  });
}

/** Merges permissions as Gradle does. Manifests of Maven dependencies need a native build. */
function listMergedPermissions(): string[] {
  const libraryManifests = [NODE_MODULES, path.join(REPOSITORY_ROOT, 'modules')]
    .flatMap(listPackageDirectories)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifestText = [APP_MANIFEST, ...libraryManifests].map(readProjectFile).join('');

  const declaredNames = new Set(
    manifestText.match(/(?<=<uses-permission[^>]+android:name=")[^"]+/g),
  );
  return [...declaredNames].filter((name) => !isPermissionBlocked(name)).sort();
}

function isPermissionBlocked(name: string): boolean {
  return readProjectFile(APP_MANIFEST).includes(`android:name="${name}" tools:node="remove"`);
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tanksum-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(NODE_MODULES, path.join(projectDirectory, 'node_modules'));

  runCommand('expo/bin/cli', ['prebuild', '--no-install']);
});

afterAll(() => {
  fs.rmSync(projectDirectory, { recursive: true });
});

describe('the Android project', () => {
  it('has the application id app.tanksum', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain("applicationId 'app.tanksum'");
  });

  it('keeps four permissions from its own and its npm packages’ manifests', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_PHONE_STATE',
      'android.permission.VIBRATE',
    ]);
  });

  it('blocks MODIFY_AUDIO_SETTINGS, with which expo-audio would turn the speakerphone on', () => {
    expect(isPermissionBlocked('android.permission.MODIFY_AUDIO_SETTINGS')).toBe(true);
  });

  it.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
  ])('blocks %s, which a Maven dependency declares', (name) => {
    expect(isPermissionBlocked(name)).toBe(true);
  });

  it('has no Firebase project that Firebase Messaging could register with', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain('google-services');
  });

  it('allows no backup', () => {
    expect(readProjectFile(APP_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('excludes the AsyncStorage database from device transfer', () => {
    const rules = readProjectFile(`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`);

    expect(rules).toMatch(/<device-transfer>.*<exclude domain="database".*<\/device-transfer>/);
    expect(readProjectFile(APP_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it('autolinks the after-call module', () => {
    const linkedModules = runCommand('expo/bin/autolinking', [
      'resolve',
      '--platform',
      'android',
      '--json',
    ]);

    expect(linkedModules).toContain('app.tanksum.aftercall.AfterCallModule');
  });

  it('handles the URL scheme that the after-call card opens', () => {
    expect(readProjectFile(APP_MANIFEST)).toContain('<data android:scheme="tanksum"/>');
  });

  it.each(['icon', 'color'])(
    'declares the notification %s that the after-call card reads',
    (name) => {
      expect(readProjectFile(APP_MANIFEST)).toContain(
        `android:name="expo.modules.notifications.default_notification_${name}"`,
      );
    },
  );

  it('opts in to cover screens', () => {
    expect(readProjectFile(APP_MANIFEST)).toContain(
      '<property android:name="android.window.PROPERTY_COMPAT_ALLOW_SMALL_COVER_SCREEN" android:value="1"/>',
    );
  });

  it('does not lock the orientation', () => {
    expect(readProjectFile(APP_MANIFEST)).toContain('android:screenOrientation="unspecified"');
  });

  it('lists every language of the app', () => {
    const expected = LANGUAGES.map((language) => `<locale android:name="${language}"/>`).join('');

    expect(readProjectFile(`${ANDROID_RESOURCES}/xml/locales_config.xml`)).toContain(expected);
  });

  it('turns native right-to-left layout off, because the app mirrors itself', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/values/strings.xml`)).toContain(
      '<string name="ExpoLocalization_supportsRTL" translatable="false">false</string>',
    );
  });

  it('lets the app style the navigation bar', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/values/styles.xml`)).toMatch(
      /"android:enforceNavigationBarContrast"[^>]*>false</,
    );
  });

  it('has a monochrome launcher icon', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome',
    );
  });

  it.each([
    { theme: 'light', directory: 'values', color: '#F3F6F8' },
    { theme: 'dark', directory: 'values-night', color: '#0E171B' },
  ])('has the $theme splash background $color', ({ directory, color }) => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});

describe('the iOS project', () => {
  it('has the bundle identifier app.tanksum', () => {
    expect(readProjectFile('ios/Tanksum.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.tanksum"?;/,
    );
  });

  it('has no entitlement, including push', () => {
    expect(readProjectFile('ios/Tanksum/Tanksum.entitlements')).not.toContain('<key>');
  });

  it('declares the use of no protected resource, including the microphone', () => {
    expect(readProjectFile(INFO_PLIST)).not.toContain('UsageDescription');
  });

  it('has no background mode, including audio', () => {
    expect(readProjectFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
  });

  it('makes the audio session mixable before React Native starts', () => {
    expect(readProjectFile('ios/Tanksum/AppDelegate.swift')).toMatch(
      /import AVFoundation.*setCategory\(\.ambient\).*startReactNative/s,
    );
  });

  it('follows the system theme', () => {
    expect(readProjectFile(INFO_PLIST)).toContain(
      '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    );
  });

  it('supports all four orientations', () => {
    expect(readProjectFile(INFO_PLIST)).toMatch(
      /<key>UISupportedInterfaceOrientations<\/key><array>(<string>\w+<\/string>){4}/,
    );
  });

  it('lists every language of the app', () => {
    const expected = LANGUAGES.map((language) => `<string>${language}</string>`).join('');

    expect(readProjectFile(INFO_PLIST)).toContain(
      `<key>CFBundleLocalizations</key><array>${expected}</array>`,
    );
  });

  it('turns native right-to-left layout off, because the app mirrors itself', () => {
    expect(readProjectFile(INFO_PLIST)).toContain(
      '<key>ExpoLocalization_supportsRTL</key><false/>',
    );
  });
});
