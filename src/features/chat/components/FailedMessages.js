import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Card, ListRow, Text } from '../../../components';
import { selectFailedMessages } from '../outboxSlice';
import { MessageActionsSheet } from './MessageActionsSheet';

/** Home's list of rejected messages, because their sender may have lost access to the chat. */
export function FailedMessages() {
  const messages = useSelector(selectFailedMessages, shallowEqual);
  const [selectedId, setSelectedId] = useState(null);
  const selectedMessage = messages.find(({ clientId }) => clientId === selectedId);
  return (
    <>
      {messages.map(({ clientId, body }) => (
        <Card
          key={clientId}
          label={`Message not sent: ${body}`}
          onPress={() => setSelectedId(clientId)}
        >
          <ListRow
            icon="chat-alert-outline"
            tone="danger"
            title="Message not sent"
            subtitle="Tap to copy or delete it."
          />
          <Text variant="bodyLarge" numberOfLines={3}>{`“${body}”`}</Text>
        </Card>
      ))}
      {selectedMessage ? (
        <MessageActionsSheet
          message={selectedMessage}
          isReadOnly
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </>
  );
}
