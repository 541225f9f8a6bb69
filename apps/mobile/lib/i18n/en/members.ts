export const members = {
  profile: 'Profile',
  deleted: 'Deleted user',
  username: 'Username',
  usernameExample: 'rex_and_me',
  usernameRule:
    'Other members see this name. Use {{min}} to {{max}} letters, digits, dots or underscores.',
  editUsername: 'Edit username',
  city: 'Home city',
  noCity: 'Not set',
  plan: 'Plan',
  suspended:
    'Your account is suspended. You can look around and find a vet, but not post, like or chat.',
};
