import { act, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, StyleSheet } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { PALETTES } from '@/core/theme/tokens';
import { launchApp, pass } from '@test/phone/app';

// The other phone tests leave classes uncompiled. These run them as a phone does.
const compiled = JSON.parse(
  execFileSync(process.execPath, ['test/phone/compileStyles.js', Platform.OS]).toString(),
);
beforeAll(() => injectData(compiled));

const styleOf = (element) => StyleSheet.flatten(element.props.style);

test("text is in the app's font and starts at the right, and a change of theme recolours", async () => {
  const { records } = await launchApp();
  const label = () => screen.getByText('ابدأ الدرس الأول');
  const button = () =>
    screen.root.findAll(
      (node) => typeof node.type === 'string' && styleOf(node)?.minHeight === 52,
    )[0];
  expect(styleOf(screen.getByText('السلام عليكم'))).toMatchObject({
    fontFamily: 'PlexArabicSemiBold',
    fontSize: 17,
    textAlign: 'left',
  });
  expect(styleOf(button()).backgroundColor).toBe(PALETTES.light.primary);

  await act(() => records.settings.patch({ theme: 'dark' }));
  expect(styleOf(button()).backgroundColor).toBe(PALETTES.dark.primary);
  expect(styleOf(label()).color).toBe(PALETTES.dark['on-primary']);
});

test.each([
  ...['/', '/tracks', '/tracks/t1', '/library', '/stats', '/settings', '/lesson/l1', '/night'],
  ...['/read/b1', '/video/v1', '/notebook', '/glossary', '/glossary/w1', '/downloads', '/privacy'],
  ...['/settings/fajr', '/settings/reminders', '/settings/backup', '/tracks/t1/certificate'],
])('%s draws with no warning, and uses no class that a phone lacks', async (path) => {
  const complaints = ['error', 'warn', 'log'].map((level) => jest.spyOn(console, level));
  await launchApp(path);
  await pass(500);
  const classes = screen.UNSAFE_root.findAll(({ props }) => typeof props.className === 'string')
    .flatMap(({ props }) => props.className.split(/\s+/))
    .filter((name) => name && !name.startsWith('web:'));
  expect(classes.length).toBeGreaterThan(0);
  const lacking = classes.filter((name) => !compiled.rules[name] || compiled.rules[name].warnings);
  expect([...new Set(lacking)]).toEqual([]);
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
  complaints.forEach((spy) => spy.mockRestore());
});
