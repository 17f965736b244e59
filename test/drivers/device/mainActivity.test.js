// Checks the Kotlin source that plugins/withIncomingFiles.cjs generates. It is not compiled here.
import { execFileSync } from 'node:child_process';

import withIncomingFiles from '../../../plugins/withIncomingFiles.cjs';

const TEMPLATE_SOURCE = execFileSync(
  'tar',
  [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ],
  { encoding: 'utf8' },
);

async function applyPlugin(contents) {
  const { mods } = withIncomingFiles({});
  const { modResults } = await mods.android.mainActivity({
    modRequest: {},
    modResults: { contents, language: 'kt' },
  });
  return modResults.contents;
}

test('a repeated launch intent loses its URI before expo-linking reads it', async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(
    /fun onCreate.*LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
  );
});

test.each(['onCreate', 'onNewIntent'])(
  '%s appends the display name before it passes the intent on',
  async (methodName) => {
    const source = await applyPlugin(TEMPLATE_SOURCE);
    const methodStart = source.slice(
      source.indexOf(`fun ${methodName}(`),
      source.indexOf(`super.${methodName}(`),
    );
    expect(methodStart).toContain('appendDisplayName(intent)');
  },
);

test('a second prebuild changes nothing', async () => {
  const source = await applyPlugin(TEMPLATE_SOURCE);
  expect(await applyPlugin(source)).toBe(source);
});
