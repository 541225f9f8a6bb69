import { fieldError, type AppError } from '@/services/app-error';

const STAFF_WORDS =
  /^(admin(istrator)?|mod(erator)?s?|support|staff|official|system|root|help(desk)?|team|deleted(user)?|petfriends(map)?)$/;
const STAFF_AT_AN_END =
  /^(admin|moderator|official|support|staff)[._]|[._](admin|moderator|official|support|staff)$|^pet[._]?friends/;

export function usernameTaken(): AppError {
  return fieldError('username', 'This username is taken.', 'username_taken');
}

export function refuseReservedUsername(username: string): void {
  if (STAFF_WORDS.test(username.replace(/[._\d]/g, '')) || STAFF_AT_AN_END.test(username)) {
    throw fieldError('username', 'This name is reserved, as it could pass for our staff.');
  }
}
