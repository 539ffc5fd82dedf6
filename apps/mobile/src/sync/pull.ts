import type { PullReply } from '@mbt/contracts';
import type { Api } from '@/services/api-client';
import type { LocalStore } from '@/storage/local-store';
import { movePosition, readPosition, type Download } from './position';
import { takeIn } from './take-in';

/** One page is one transaction, and the screens' own reads and writes get their turn between two. */
const PAGE_SIZE = 500;
const PAGES_PER_REDRAW = 10;

function fetchPage(api: Api, query: Record<string, string | null>): Promise<PullReply> {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return api.get(`/sync/pull?${[`limit=${PAGE_SIZE}`, ...given].join('&')}`);
}

/** An account that was renamed lately comes after its bets, which would be shown without its name until then. */
async function pullAccountsAhead(store: LocalStore, api: Api, checkpoint: string | null): Promise<string | null> {
  let page: PullReply | undefined;
  do {
    page = await fetchPage(api, { entity: 'account', since: page?.nextSince ?? null, checkpoint });
    checkpoint = page.checkpoint;
    const { changes } = page;
    await store.write(async (sql) => {
      await takeIn(sql, changes);
      await movePosition(sql, { checkpoint });
    }, 'quiet');
  } while (page.hasMore);
  return checkpoint;
}

export async function pullNewer(store: LocalStore, api: Api): Promise<void> {
  const start = await store.read(readPosition);
  const query = { since: start.since, checkpoint: start.checkpoint, count: 'true' };
  let page = await fetchPage(api, query);
  if (!page.changes.length && start.since && !start.download) return;
  if (page.hasMore && !start.since) {
    page = await fetchPage(api, { ...query, checkpoint: await pullAccountsAhead(store, api, start.checkpoint) });
  }

  let done = start.download?.done ?? 0;
  const total = done + (page.total ?? 0);
  for (let pageCount = 0; ; pageCount++) {
    const { changes, nextSince: since, checkpoint, hasMore } = page;
    const next = hasMore ? fetchPage(api, { since, checkpoint }) : null;
    // It is awaited below. This only keeps a failure from counting as unhandled while the page is stored.
    next?.catch(() => {});
    done += changes.length;
    const download: Download | null = hasMore ? { done, total: Math.max(total, done + 1) } : null;
    await store.write(
      async (sql) => {
        await takeIn(sql, changes);
        await movePosition(sql, { since, checkpoint, download });
      },
      hasMore && pageCount % PAGES_PER_REDRAW ? 'quiet' : 'sync',
    );
    if (!next) return;
    page = await next;
  }
}
