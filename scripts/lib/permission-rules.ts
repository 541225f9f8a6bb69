/** All that the app may ask of a phone, each with the feature that needs it. */
export const NEEDED = {
  iOS: {
    NSLocationWhenInUseUsageDescription: 'nearby places and walks',
    NSLocationAlwaysAndWhenInUseUsageDescription: 'walks with the screen off',
    'UIBackgroundModes.location': 'walks with the screen off',
    NSMotionUsageDescription: 'the App Store, since expo-location links CoreMotion',
    'com.apple.developer.associated-domains': 'opening shared links',
    NSLocalNetworkUsageDescription: 'development builds; a release build strips it',
    NSPhotoLibraryUsageDescription: 'choosing photos and videos',
    NSCameraUsageDescription: 'taking photos and videos',
    NSMicrophoneUsageDescription: 'the sound of a video',
  },
  Android: {
    INTERNET: 'the server',
    ACCESS_NETWORK_STATE: 'noticing that the connection is back',
    ACCESS_COARSE_LOCATION: 'nearby places',
    ACCESS_FINE_LOCATION: 'walks',
    ACCESS_BACKGROUND_LOCATION: 'walks with the screen off',
    FOREGROUND_SERVICE: 'walks with the screen off',
    FOREGROUND_SERVICE_LOCATION: 'walks with the screen off',
    POST_NOTIFICATIONS: 'the notice that a walk is being recorded',
    RECEIVE_BOOT_COMPLETED: 'the persisted jobs by which expo-task-manager delivers positions',
    CAMERA: 'taking photos and videos',
    READ_EXTERNAL_STORAGE: 'choosing photos up to Android 12',
    WRITE_EXTERNAL_STORAGE: 'taking photos up to Android 9',
    VIBRATE: 'haptic feedback',
  },
};

export interface AndroidEntry {
  'android:name': string;
  'tools:node'?: string;
}

export interface Generated {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  /** The `uses-permission` entries of the app's manifest and of its libraries'. */
  androidEntries: AndroidEntry[];
}

/** As Gradle merges them: one removal beats every request. */
function androidPermissions(entries: AndroidEntry[]): string[] {
  const nameOf = (entry: AndroidEntry): string =>
    entry['android:name'].replace('android.permission.', '');
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);
  return [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name));
}

function compare(platform: keyof typeof NEEDED, asked: string[]): string[] {
  const needed = NEEDED[platform];
  return [
    ...Object.entries(needed)
      .filter(([name]) => !asked.includes(name))
      .map(([name, use]) => `${platform} lacks ${name}, which is needed for ${use}.`),
    ...asked
      .filter((name) => !(name in needed))
      .map((name) => `${platform} asks for ${name}, which nothing needs.`),
  ];
}

export function permissionProblems({
  infoPlist,
  entitlements,
  androidEntries,
}: Generated): string[] {
  const prompts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const modes = (infoPlist.UIBackgroundModes ?? []) as string[];
  return [
    ...compare('iOS', [
      ...prompts,
      ...modes.map((mode) => `UIBackgroundModes.${mode}`),
      ...Object.keys(entitlements),
    ]),
    ...prompts
      .filter((key) => String(infoPlist[key]).includes('$(PRODUCT_NAME)'))
      .map((key) => `iOS shows a library's stock text for ${key}. Give the reason.`),
    ...compare('Android', androidPermissions(androidEntries)),
  ];
}
