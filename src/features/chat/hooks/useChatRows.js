import { getCalendarDate } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../../../hooks/useNow';
import { usePagedQuery } from '../../../store/usePagedQuery';
import { useBlockedIds } from '../../moderation/hooks/useBlockedIds';
import { getMessagesQuery } from '../chatApi';
import { getChatRows } from '../getChatRows';

/** Returns the paged query of a match's messages, and the rows that it and the outbox make. */
export function useChatRows({ id: matchId, timezone }) {
  const query = usePagedQuery(getMessagesQuery(matchId));
  const outboxMessages = useSelector(
    state => state.outbox.messages.filter(message => message.matchId === matchId),
    shallowEqual,
  );
  const blockedIds = useBlockedIds();
  const today = getCalendarDate(useNow(), timezone);
  const rows = useMemo(
    () => getChatRows({ messages: query.data ?? [], outboxMessages, blockedIds, timezone, today }),
    [query.data, outboxMessages, blockedIds, timezone, today],
  );
  return { query, rows };
}
