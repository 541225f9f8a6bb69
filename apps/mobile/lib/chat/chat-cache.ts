import {
  chatEndpoints,
  type Friendship,
  type FriendshipPage,
  type Message,
} from '@pet-friends/contracts/chat';
import type { InfiniteData } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { refresh } from '@/lib/api/refresh';
import { failedWith } from '@/lib/failure';
import { hasGap, withMessages, type Transcript } from './transcript';

export const chatKeys = {
  friendships: ['friendships'],
  list: ['friendships', 'list'],
  friendship: (id: string) => ['friendships', id],
  transcripts: ['transcript'],
  transcript: (id: string) => ['transcript', id],
};

export function listedFriendship(id: string): Friendship | undefined {
  const list = queryClient.getQueryData<InfiniteData<FriendshipPage>>(chatKeys.list);
  return list?.pages.flatMap((page) => page.friendships).find((listed) => listed.id === id);
}

export function heldMessages(friendshipId: string): Transcript {
  return queryClient.getQueryData<Transcript>(chatKeys.transcript(friendshipId)) ?? [];
}

/** Adds messages to a chat that has been opened on this phone. */
export function keepMessages(friendshipId: string, messages: Message[]): void {
  const key = chatKeys.transcript(friendshipId);
  if (!queryClient.getQueryState(key)) return;
  const transcript = withMessages(heldMessages(friendshipId), messages);
  queryClient.setQueryData(key, transcript);
  if (hasGap(transcript)) void refresh(key);
}

export function forgetChat(id: string): void {
  queryClient.setQueryData(chatKeys.friendship(id), null);
  queryClient.removeQueries({ queryKey: chatKeys.transcript(id) });
}

/** `null` for a friendship that has ended or that a block hides. */
export async function fetchFriendship(
  id: string,
  signal?: AbortSignal,
): Promise<Friendship | null> {
  try {
    return await callApi(chatEndpoints.friendship, { params: { id }, signal });
  } catch (error) {
    if (!failedWith(error, 'not_found', 'invalid')) throw error;
    forgetChat(id);
    return null;
  }
}

/** Clears a chat's badges at once, also offline. */
export function showAsRead(id: string): void {
  const cleared = listedFriendship(id)?.unread ?? 0;
  queryClient.setQueryData<InfiniteData<FriendshipPage>>(
    chatKeys.list,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          unread: page.unread - cleared,
          friendships: page.friendships.map((listed) =>
            listed.id === id ? { ...listed, unread: 0, isNew: false } : listed,
          ),
        })),
      },
  );
}
