import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import type { ChatMessage } from '@/storage/chat';
import { Button, EmptyState, layout, Loading, Notice, PageScroll, spacing, useReduceMotion } from '@/ui';
import { MessageBubble } from './message-bubble';
import { SuggestedPrompts } from './suggested-prompts';
import type { Chat } from './use-chat';

type Props = { chat: Chat; messages: ChatMessage[]; online: boolean };

export function Thread({ chat, messages, online }: Props) {
  const { waiting, failure } = chat;
  const scroller = useRef<ScrollView>(null);
  const following = useRef({ id: '', top: 0, paused: false });
  const reduceMotion = useReduceMotion();
  const questions = messages.filter(({ role }) => role === 'user');
  const unanswered = !waiting && messages.at(-1)?.role === 'user';

  // The latest question goes to the top, so that a long answer is read from its start.
  function follow() {
    const { top, paused } = following.current;
    if (!paused) scroller.current?.scrollTo({ y: top - spacing.sm, animated: waiting && !reduceMotion });
  }
  function noteLatest(id: string, top: number) {
    following.current = { id, top, paused: following.current.paused && id === following.current.id };
    follow();
  }
  function showEarlier() {
    following.current.paused = true;
    chat.showEarlier?.();
  }

  return (
    <PageScroll ref={scroller} onContentSizeChange={follow} contentContainerStyle={[layout.page, styles.thread]}>
      {chat.showEarlier && <Button variant="link" small label="Show earlier messages" onPress={showEarlier} />}
      {messages.length === 0 && (
        <EmptyState
          icon="school-outline"
          title="Ask about matched betting"
          text="Learn the method, or type a bet and have its lay worked out."
        />
      )}
      {messages.map((message) => (
        <MessageBubble
          key={message.id}
          message={message}
          onLayout={({ nativeEvent }) => message === questions.at(-1) && noteLatest(message.id, nativeEvent.layout.y)}
        />
      ))}
      {waiting && <Loading label="Waiting for the answer" />}
      {(unanswered || failure) && (
        <Notice
          kind={failure && !chat.overLimit ? 'error' : 'info'}
          text={failure ?? 'This question has not been answered.'}
          action={unanswered && online ? { label: 'Try again', onPress: chat.retry } : undefined}
        />
      )}
      {online && !waiting && !unanswered && (
        <SuggestedPrompts asked={questions.map(({ text }) => text)} onPick={(prompt) => chat.ask(prompt)} />
      )}
    </PageScroll>
  );
}

const styles = StyleSheet.create({ thread: { paddingBottom: spacing.md } });
