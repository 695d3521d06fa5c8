import { execFileSync } from 'node:child_process';

test('the Android manifest asks for no permission, and keeps data out of backups and transfers', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env },
  );
  const { android, ios } = JSON.parse(String(output))._internal.modResults;
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  expect(permissions.filter(({ $ }) => $['tools:node'] !== 'remove')).toEqual([]);
  expect(application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});
