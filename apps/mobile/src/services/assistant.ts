import type { AssistantReply, AssistantRequest, ChatTurn } from '@mbt/contracts';
import { ASSISTANT_LIMITS } from '@mbt/domain';
import { api } from './api';
import { isRefusal } from './api-errors';
import { profile, refreshProfile } from './profile';

// Longer than the server's own limit, so that the app never gives up on an answer that will be counted.
const TIMEOUT_MS = (ASSISTANT_LIMITS.seconds + 10) * 1000;

export async function askAssistant(userId: string, turns: ChatTurn[]): Promise<AssistantReply> {
  const request: AssistantRequest = { messages: turns.map(({ role, text }) => ({ role, text })) };
  try {
    const reply = await api.forUser(userId).post<AssistantReply>('/assistant', request, { timeoutMs: TIMEOUT_MS });
    await profile.keepAllowance(userId, reply);
    return reply;
  } catch (error) {
    if (isRefusal(error, 'premium_required')) refreshProfile();
    throw error;
  }
}
