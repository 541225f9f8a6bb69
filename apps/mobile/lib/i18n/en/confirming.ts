export const confirming = {
  beenHere: 'Been here? Say if dogs are allowed.',
  stillTrue: 'Been here? Confirm or correct it.',
  question: 'Are dogs allowed there?',
  after: { directions: 'Been to {{name}}?', walk: 'Did you stop at {{name}}?' },
  answers: { inside: 'Inside', outside: 'Outside only', welcome: 'Dogs welcome', no: 'No dogs' },
  notSure: 'I don’t know',
  thanks: 'Thanks. You said “{{claim}}” of {{name}}.',
  undo: 'Undo',
  run: {
    title: 'Places you know',
    intro: 'Nobody has confirmed these yet. Tap where dogs are allowed, and skip the rest.',
    answered_zero: 'None answered yet',
    answered_one: '{{count}} place answered. Thank you!',
    answered_other: '{{count}} places answered. Thank you!',
    none: 'Nothing to confirm',
    noneHint: 'No unconfirmed place is nearby. Choose another area in Discover.',
  },
};
