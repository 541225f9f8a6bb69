// A new member's way to Discover.
export { OnboardingScreen } from './auth/OnboardingScreen';
export { SignInScreen } from './auth/SignInScreen';
export { FirstDogScreen } from './dogs/FirstDogScreen';
