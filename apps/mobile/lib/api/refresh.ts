import { queryClient } from './query-client';

/** Fetches queries again after a change. Even a first fetch restarts, as it may predate the change. */
export async function refresh(queryKey: string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
