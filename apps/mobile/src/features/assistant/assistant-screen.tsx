import { useOnline } from '@/services/connection';
import { confirm, IconButton, Loading, TabScreen } from '@/ui';
import { Composer } from './composer';
import { Thread } from './thread';
import { useChat } from './use-chat';

export function AssistantScreen() {
  const chat = useChat();
  const online = useOnline();
  const { messages } = chat;

  async function clear() {
    const message = 'Its questions and answers will be deleted from this device.';
    if (await confirm({ title: 'Clear the chat?', message, confirmLabel: 'Clear', destructive: true }))
      await chat.clear();
  }

  return (
    <TabScreen
      title="Assistant"
      scroll={false}
      right={
        Boolean(messages?.length) && (
          <IconButton
            icon="trash-outline"
            label="Clear the chat"
            disabled={chat.waiting}
            onPress={() => void clear()}
          />
        )
      }
    >
      {messages ? <Thread chat={chat} messages={messages} online={online} /> : <Loading />}
      <Composer chat={chat} online={online} />
    </TabScreen>
  );
}
