import { expect, test } from 'vitest';
import { statementPool, STATEMENTS_KEPT } from './prepared-statements';

function openPool() {
  const open = new Set();
  const pool = statementPool(async (source) => {
    const statement = { source, finalizeAsync: async () => void open.delete(statement) };
    open.add(statement);
    return statement;
  });
  return { ...pool, open, borrow: (source) => pool.withStatement(source, async (statement) => statement) };
}

test('a statement is used again, but never by two queries at once', async () => {
  const { borrow, open } = openPool();
  expect(await borrow('a')).toBe(await borrow('a'));
  const [first, second] = await Promise.all([borrow('a'), borrow('a')]);
  expect(first).not.toBe(second);
  expect(open.size).toBe(1);
});

test('the least recently used statement makes way, and draining finalises the rest', async () => {
  const { borrow, open, drain } = openPool();
  const favourite = await borrow('favourite');
  for (let index = 0; index < 2 * STATEMENTS_KEPT; index++) {
    await borrow(`rare ${index}`);
    expect(await borrow('favourite')).toBe(favourite);
  }
  expect(open.size).toBe(STATEMENTS_KEPT);
  await drain();
  expect(open.size).toBe(0);
});

test('a statement that failed is not kept', async () => {
  const { withStatement, open } = openPool();
  await expect(withStatement('a', () => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');
  expect(open.size).toBe(0);
});
