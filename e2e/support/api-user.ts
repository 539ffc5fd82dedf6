import { randomUUID } from 'node:crypto';
import { MAX_CHANGES_PER_PUSH, type AuthReply, type PushReply } from '@mbt/contracts';
import type { Entity, RecordOf } from '@mbt/domain';
import { createApiClient } from '../../apps/mobile/src/services/api-client';
import { memoryTokens } from '../../apps/mobile/src/services/testing/memory-tokens';
import { newLogin } from './auth';

export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;

/** A user made without a browser, who can fill the server as another device would. */
export async function createApiUser(baseUrl: string) {
  const login = newLogin();
  const tokens = memoryTokens();
  const api = createApiClient({ baseUrl, tokens });
  await tokens.write(await api.anonymous.post<AuthReply>('/auth/sign-up', { ...login, confirmedAdult: true }));

  async function push<E extends Entity>(entity: E, records: RecordOf[E][]): Promise<void> {
    for (let start = 0; start < records.length; start += MAX_CHANGES_PER_PUSH) {
      const batch = records.slice(start, start + MAX_CHANGES_PER_PUSH);
      const changes = batch.map((record) => ({ changeId: randomUUID(), entity, record }));
      const { results } = await api.post<PushReply>('/sync/push', { deviceId: 'elsewhere', changes });
      for (const result of results) if (result.status === 'rejected') throw new Error(result.reason);
    }
  }
  return { login, api, push };
}
