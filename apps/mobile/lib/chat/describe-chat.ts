import type { Friendship, Message } from '@pet-friends/contracts/chat';
import type { PublicMember } from '@pet-friends/contracts/members';
import { t } from 'i18next';
import { dateText } from '@/lib/format';

export function memberName({ username }: PublicMember): string {
  return username ?? t('members.deleted');
}

/** "Rex · ada" */
export function friendshipTitle({ friend, friendDog }: Friendship): string {
  return friendDog ? `${friendDog.name} · ${memberName(friend)}` : memberName(friend);
}

export function messageText({ body, removed }: Message): string {
  return removed ? t('chat.removed') : body;
}

export function isSameDay(a: Date, b: Date): boolean {
  return a.toDateString() === b.toDateString();
}

export function dayName(date: Date, today: Date): string {
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (isSameDay(date, today)) return t('chat.today');
  if (isSameDay(date, yesterday)) return t('chat.yesterday');
  const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
  return dateText(date, { day: 'numeric', month: 'short', year });
}
