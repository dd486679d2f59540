import { readdirSync, readFileSync } from 'node:fs';

const XCODE_PROJECT = readFileSync('ios/Tercet.xcodeproj/project.pbxproj', 'utf8');
const INFO_PLIST = readFileSync('ios/Tercet/Info.plist', 'utf8');
const SOURCE_FILE_NAMES = readdirSync('ios/Tercet').filter((name) => /\.(m|swift)$/.test(name));
const FONT_FILE_NAMES = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

test.each(SOURCE_FILE_NAMES)('the Xcode target lists the source file %s', (fileName) => {
  expect(XCODE_PROJECT).toContain(`/* ${fileName} in Sources */,`);
});

test.each(FONT_FILE_NAMES)('the Xcode target copies and registers the font %s', (fileName) => {
  expect(XCODE_PROJECT).toContain(`/* ${fileName} in Resources */,`);
  expect(INFO_PLIST).toContain(`<string>${fileName}</string>`);
});

test('Info.plist names the scene delegate', () => {
  expect(INFO_PLIST).toContain('<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
});

test("Info.plist lets the navigator's view controllers style the status bar", () => {
  expect(INFO_PLIST).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
});
