import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';
import { version } from '../../package.json';

const APP_ID = process.env.APP_ID || 'app.petfriendsmap';
/** Phones hand a server's links to an app only over HTTPS. */
const LINK_HOST = /^https:\/\/([^/:]+)/.exec(process.env.API_URL ?? '')?.[1];
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Pet Friends Map',
  slug: 'pet-friends-map',
  scheme: 'petfriends',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
  },
  android: {
    package: APP_ID,
    // The sign-in token is in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    // scripts/check-native-config.ts holds the generated projects to a list, with each one's reason.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      // The phone's camera app records a video's sound.
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: LINK_HOST, pathPrefix: '/app/' },
          },
        ]
      : undefined,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0064c7' },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // The iOS 27 SDK does not launch an app without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: '#0064c7' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location finds dog-friendly places and other dogs near you, and records your walks.',
        locationAlwaysAndWhenInUsePermission:
          'This keeps recording a walk while your phone is in your pocket. It is used only during a walk.',
        locationAlwaysPermission: false,
        // Never shown, but the App Store refuses a build that links CoreMotion without it.
        motionUsagePermission: 'Motion data would tell walking from riding during a walk.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos of your dog to share.',
        cameraPermission: 'Take photos and videos of your dog to share.',
        microphonePermission: 'Record sound with the videos that you take.',
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { hasMapsKey: Boolean(MAPS_KEY), apiUrl: process.env.API_URL },
};

// expo-task-manager adds background fetch, which nothing here uses. Added first, this runs last.
export default withInfoPlist(config, (ios) => {
  const modes = (ios.modResults.UIBackgroundModes ?? []) as string[];
  ios.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
  return ios;
});
