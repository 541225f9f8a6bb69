export const auth = {
  signIn: {
    tagline: 'Places that welcome your dog, and friends to meet there.',
    email: 'E-mail',
    emailExample: 'name@example.com',
    password: 'Password',
    passwordRule: 'At least {{min}} characters',
    firstTime: 'New here? Signing in creates your account. Your e-mail is never shown to anyone.',
    expired: 'You were signed out. Sign in again to pick up where you left off.',
    button: 'Sign in',
  },
  signOut: {
    button: 'Sign out',
    title: 'Sign out?',
    unsent_one: '{{count}} change has not been sent yet. Signing out discards it.',
    unsent_other: '{{count}} changes have not been sent yet. Signing out discards them.',
    walking: 'A walk is being recorded. Signing out discards the walk.',
    anyway: 'Discard and sign out',
  },
  otherTab: {
    title: 'Open in another tab',
    message: 'Pet Friends Map runs in one tab at a time.',
    useHere: 'Use here',
  },
  onboarding: {
    title: 'Welcome',
    message: 'Two things, and then your dog.',
    where: 'Where you are',
    reason:
      'Your location finds places and dogs near you. Other members only ever see a rough distance.',
    allow: 'Use my location',
    allowed: 'Using your location',
    refused: 'Your location is not available. Choose your city instead.',
    city: 'Choose a city',
    placeNeeded: 'Use your location or choose a city.',
    continue: 'Continue',
    otherAccount: 'Use a different account',
  },
};
