// Checks the native projects that `expo prebuild` writes. It needs no native SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.resolve(__dirname, '..');
const project = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const read = (file) => readFileSync(path.join(project, file), 'utf8');
const plist = (file) => read(`ios/FireCalculator/${file}`).replace(/\s/g, '');

function permissions(variant, isRemoved) {
  const tags = read(`android/app/src/${variant}/AndroidManifest.xml`).match(
    /<uses-permission[^>]*>/g,
  );
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.join(root, 'scripts/expo.js'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
  });
}, 180000);

afterAll(() => rmSync(project, { recursive: true }));

test('an Android release asks for no permission, and removes those that libraries add', () => {
  const removed = [...permissions('main', true), ...permissions('release', true)];
  expect(permissions('main', false).filter((name) => !removed.includes(name))).toEqual([]);
  expect(removed).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ]),
  );
});

test('an Android debug build still reaches Metro', () => {
  expect(permissions('main', false)).toContain('INTERNET');
  expect(permissions('debug', true)).toEqual([]);
});

test('Android has no cloud backup, and no rule against phone-to-phone transfer', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('dataExtractionRules');
});

test('iOS keeps the data out of iCloud, and declares no tracking and no collection', () => {
  expect(plist('Info.plist')).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  expect(plist('PrivacyInfo.xcprivacy')).toContain('<key>NSPrivacyTracking</key><false/>');
  expect(plist('PrivacyInfo.xcprivacy')).toContain(
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  );
});

test('iOS starts through a scene, without which iOS 27 stops the app at launch', () => {
  expect(plist('Info.plist')).toMatch(
    /<key>UIApplicationSceneManifest<\/key>.*<key>UISceneDelegateClassName<\/key><string>\w*ExpoAppSceneDelegate</,
  );
  const delegate = read('ios/FireCalculator/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test('iOS may add a snapshot to Photos, and asks for nothing else', () => {
  expect(plist('Info.plist').match(/\w+UsageDescription(?=<\/key><string>\w)/g)).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test("Android's date dialog turns dark together with its accent", () => {
  const styles = read('android/app/src/main/res/values/styles.xml');
  expect(styles).toContain('"android:datePickerDialogTheme">@style/DatePickerDialogTheme<');
  expect(styles.match(/<style name="DatePickerDialogTheme".*/g)).toEqual([
    '<style name="DatePickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">',
  ]);
  expect(read('android/app/src/main/res/values/colors.xml')).toMatch(/colorAccent">#7C3AED/i);
  expect(read('android/app/src/main/res/values-night/colors.xml')).toMatch(/colorAccent">#A78BFA/i);
});

test('both phones launch on the dark page colour in dark mode', () => {
  expect(read('android/app/src/main/res/values-night/colors.xml')).toMatch(
    /splashscreen_background">#0F071A/i,
  );
  expect(
    read('ios/FireCalculator/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
  ).toContain('"dark"');
});

test('both releases write a source map, which keeps debug information out of the bundle', () => {
  const settings = read('ios/FireCalculator.xcodeproj/project.pbxproj').match(
    /isa = XCBuildConfiguration;.*?name = \w+;/gs,
  );
  const ofTheApp = settings.find((text) => /INFOPLIST_FILE.*name = Release;/s.test(text));
  expect(ofTheApp).toContain('SOURCEMAP_FILE = "$(PROJECT_DIR)/main.jsbundle.map";');
  // Gradle writes one unless its flags are overridden.
  expect(read('android/app/build.gradle')).not.toMatch(/^\s*hermesFlags/m);
});
