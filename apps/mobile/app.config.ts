import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';

const APP_ID = 'app.petfriendsmap';

const config: ExpoConfig = {
  name: 'Pet Friends Map',
  slug: 'pet-friends-map',
  scheme: 'petfriends',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // The sign-in token is in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0064c7' },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: '#0064c7' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location finds dog-friendly places and other dogs near you.',
      },
    ],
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
  extra: { apiUrl: process.env.API_URL },
};

export default config;
