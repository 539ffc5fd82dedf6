import { ASSISTANT_LIMITS } from '@mbt/domain';

/** Cuts between words, so that no figure is left half written. */
export function limitReply(text: string): string {
  const words = [...text.matchAll(/\S+/g)].slice(0, ASSISTANT_LIMITS.words);
  const end = Math.max(
    0,
    ...words.map((word) => word.index + word[0].length).filter((at) => at < ASSISTANT_LIMITS.replyLength),
  );
  return text.slice(end).trim() ? `${text.slice(0, end)}…` : text.trim();
}
