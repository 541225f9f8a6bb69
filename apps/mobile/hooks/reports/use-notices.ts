import { noticeEndpoints, noticeServerEvents, type Notice } from '@pet-friends/contracts/notices';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useCatchUp, useServerEvent } from '@/hooks/use-server-event';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { refresh } from '@/lib/api/refresh';

const NOTICES = ['notices'];

/** What the member has yet to be told. If `acknowledge` is lost, they are told again next time. */
export function useNotices(): { notices: Notice[]; acknowledge: () => void } {
  const [readIds, setReadIds] = useState<string[]>([]);
  const { data } = useQuery({
    queryKey: NOTICES,
    queryFn: ({ signal }) => callApi(noticeEndpoints.list, { query: {}, signal }),
  });
  useCatchUp(() => void refresh(NOTICES));
  // The thing itself has changed too, wherever it is shown.
  useServerEvent(noticeServerEvents.added, () => void queryClient.invalidateQueries());

  const notices = data?.notices.filter(({ id }) => !readIds.includes(id)) ?? [];
  function acknowledge(): void {
    const ids = notices.map(({ id }) => id);
    setReadIds([...readIds, ...ids]);
    void Promise.allSettled(
      ids.map((id) => callApi(noticeEndpoints.acknowledge, { params: { id } })),
    );
  }
  return { notices, acknowledge };
}
