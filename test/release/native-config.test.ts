import { execSync } from 'node:child_process';
import { join } from 'node:path';

const APP_DIRECTORY = join(__dirname, '../../mobile');

function readJsonOutput(command) {
  return JSON.parse(
    execSync(`npx ${command} --json`, { cwd: APP_DIRECTORY, encoding: 'utf8' }),
  );
}

const { ios, android } = readJsonOutput('expo config --type introspect')
  ._internal.modResults;

describe('iOS', () => {
  test('declares no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('asks only for the camera and Face ID', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
    ]);
  });

  test('includes the ledger in backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;

  test('declares only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('includes the ledger in backups', () => {
    const [{ $: attributes }] = manifest.application;

    expect(attributes['android:allowBackup']).toBe('true');
    // The rules that expo-secure-store offers would back up shared preferences only.
    expect(attributes['android:dataExtractionRules']).toBeUndefined();
  });

  test('raises the storage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

test.each(['ios', 'android'])(
  '%s does not link the optional native dependency of react-native-sortables',
  (platform) => {
    const { dependencies } = readJsonOutput(
      `expo-modules-autolinking react-native-config --platform ${platform}`,
    );

    expect(dependencies).toHaveProperty('react-native-reanimated');
    expect(dependencies).not.toHaveProperty('react-native-haptic-feedback');
  },
);
