export const sharing = {
  title: 'Share',
  link: 'Share a link',
  linkHint: 'Anyone can open it, also without an account.',
  friends: 'Send to a friend',
  noFriends: 'Friends that you make in Match appear here.',
  moreFriends: 'Show more friends',
  message: 'How about {{name}}?',
  sending: 'It is in your chat with {{name}}.',
  openChat: 'Open chat',
  card: 'A place',
  invitation: 'Sign in for other dog owners’ tips and photos, and for more places like this.',
  signIn: 'Sign in or join',
};
