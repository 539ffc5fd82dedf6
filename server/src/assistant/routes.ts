import { assistantRequestSchema, type AssistantReply } from '@mbt/contracts';
import { ASSISTANT_LIMITS, FREE_TIER } from '@mbt/domain';
import type { FastifyReply } from 'fastify';
import { readUser } from '../auth/users';
import type { Context } from '../context';
import { readAllowance } from '../entitlement/allowance';
import { claimQuestion } from '../entitlement/questions';
import { readEntitlement } from '../entitlement/store';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parse-input';
import type { Routes } from '../routes';
import type { Answer, Question } from './answer';
import { askGuide, signed } from './guide/guide';
import { limitReply } from './limit-reply';
import { askModel } from './model/conversation';
import { ModelFailure } from './model/completions';
import { helpFor } from './safer-gambling';

async function answerWithinLimit(
  context: Context,
  userId: string,
  question: Question,
  signal: AbortSignal,
): Promise<Answer> {
  const { config } = context;
  const ask = async () => (config.ASSISTANT_URL ? askModel(config, question, signal) : askGuide(question));
  if (question.premium) return ask();

  const claim = await claimQuestion(context, userId, signal);
  if (!claim) {
    throw new ApiError('premium_required', `You have used today’s ${FREE_TIER.questionsPerDay} free questions.`);
  }
  let counts = false;
  try {
    const answer = await ask();
    counts = answer.counts && !signal.aborted;
    return answer;
  } finally {
    await (counts ? claim.count() : claim.giveBack());
  }
}

/** Aborts when time is up, or when the app stops waiting. */
function deadline(reply: FastifyReply, seconds: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), seconds * 1000);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

export const assistantRoutes: Routes = (app, context) => {
  app.post('/assistant', { bodyLimit: 256 * 1024 }, async ({ userId, body, log }, reply): Promise<AssistantReply> => {
    const signal = deadline(reply, context.config.ASSISTANT_TIMEOUT_SECONDS);
    const turns = parseInput(assistantRequestSchema, body).messages.slice(-ASSISTANT_LIMITS.messages);
    const question: Question = {
      text: turns.at(-1)?.text ?? '',
      earlier: turns.slice(0, -1),
      premium: (await readEntitlement(context, userId)).premium,
      currency: (await readUser(context.db, userId)).homeCurrency,
    };

    // Help depends on neither the daily limit nor the model.
    const help = helpFor(question.text);
    if (help) return { text: signed(help), ...(await readAllowance(context, userId)) };

    const { text, calculation } = await answerWithinLimit(context, userId, question, signal).catch((error) => {
      if (signal.aborted) throw new ApiError('unavailable', 'The assistant took too long to answer.');
      if (!(error instanceof ModelFailure)) throw error;
      log.warn({ reason: error.message }, 'The model gave no answer');
      throw new ApiError('unavailable', 'The assistant could not answer just now.');
    });
    return { text: limitReply(text), calculation, ...(await readAllowance(context, userId)) };
  });
};
