export const auth = {
  signIn: {
    tagline: 'Find cafés, parks and vets that welcome your dog, and friends to meet there.',
    picture: 'A map with a café, a vet and a dog in a park',
    email: 'E-mail',
    emailExample: 'name@example.com',
    password: 'Password',
    passwordRule: 'At least {{min}} characters',
    firstTime:
      'New here? Enter your e-mail and choose a password. Your e-mail is never shown to anyone.',
    expired: 'You were signed out. Sign in again to pick up where you left off.',
    button: 'Sign in',
  },
  noMatch: {
    title: 'No account found',
    message: 'No account has this address together with that password. Check both for slips.',
    forgot: 'Forgot password',
    isNew: "I'm new here",
  },
  join: {
    title: 'Create your account',
    message: 'We send no mail, so check the spelling: this is what you will sign in with.',
    button: 'Create account',
  },
  signOut: {
    button: 'Sign out',
    title: 'Sign out?',
    outcome: 'Signing out discards this.',
    anyway: 'Discard and sign out',
  },
  otherMember: {
    title: 'This is a different account',
    outcome: 'Continuing discards this. If you mistyped your address, cancel and correct it.',
    anyway: 'Discard and continue',
  },
  removal: {
    button: 'Remove my data from this device',
    title: 'Remove your data?',
    outcome: 'Removing your data discards this. Your account stays as it is.',
    anyway: 'Discard and remove',
  },
  losses: {
    unsent_one: '{{count}} change has not been sent yet.',
    unsent_other: '{{count}} changes have not been sent yet.',
    walking: 'A walk has not been finished.',
    drafts: 'Some text was typed and not sent.',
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
