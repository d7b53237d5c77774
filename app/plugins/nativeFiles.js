const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { CodeGenerator, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const LAUNCH = /return super\.application\(application, didFinishLaunchingWithOptions/;

/** Adds Swift above `anchor`. Safe to repeat, and it throws when Expo's template has no anchor. */
const withSwift = (config, { tag, code, anchor = LAUNCH }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: code,
      anchor,
      tag,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withAndroidResource = (config, { path, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, xml);
      return mod;
    },
  ]);

module.exports = { withAndroidResource, withSwift };
