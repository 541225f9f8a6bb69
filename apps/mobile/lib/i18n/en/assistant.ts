export const assistant = {
  welcome: 'Ask about places, walks and everyday care. For health, always consult a veterinarian.',
  tryAsking: 'Try asking',
  starters: {
    cafe: 'Find a dog-friendly café that is open now',
    walk: 'Plan today’s walk',
    park: 'Where is the nearest fenced park?',
    care: 'How often should I brush my dog?',
  },
  field: 'Ask a question',
  send: 'Send',
  sent: 'Sent',
  typing: 'Looking into it…',
  emergency: 'All emergency vets',
  offline: 'The assistant needs a connection.',
  left_one: '{{count}} question left today',
  left_other: '{{count}} questions left today',
  usedUp: 'You have used today’s questions. Emergency vets are always free to look up.',
};
