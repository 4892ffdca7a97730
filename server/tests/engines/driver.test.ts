import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { openTestEngine } from '../support/engine';

const engine = await openTestEngine();
afterAll(() => engine.close());

test('queries sent together are answered in order, and a failure spoils only its transaction', async () => {
  const client = await engine.pool.connect();
  const divide = (by: number) =>
    client.query({ name: 'divide', text: 'select 12 / $1::int as n', values: [by] });
  const results = await Promise.allSettled([
    client.query('begin'),
    divide(3),
    divide(0),
    divide(4),
    client.query('commit'),
    divide(6),
  ]);
  client.release();
  expect(
    results.map((result) =>
      result.status === 'rejected'
        ? result.reason.code
        : (result.value.rows[0]?.n ?? result.value.command),
    ),
  ).toEqual(['BEGIN', 4, '22012', '25P02', 'ROLLBACK', 2]);
});

test('Drizzle runs on the pool, and errors are those of node-postgres', async () => {
  const { rows } = await drizzle(engine.pool).execute(sql`select ${'مرحبا'}::text as word`);
  expect(rows).toEqual([{ word: 'مرحبا' }]);
  await expect(engine.pool.query('selec $1', [1])).rejects.toBeInstanceOf(pg.DatabaseError);
});

test('large values pass both ways whole', async () => {
  const text = 'x'.repeat(3_000_000);
  const { rows } = await engine.pool.query('select $1::text as text', [text]);
  expect(rows[0].text === text).toBe(true);
});

test('a connection that is thrown away leaves nothing to the next', async () => {
  const named = { name: 'mark', text: `select current_setting('app.mark', true) as mark` };
  const client = await engine.pool.connect();
  await client.query(`begin; set local app.mark = 'left over'`);
  await client.query(named);
  client.release(true);
  expect((await engine.pool.query(named)).rows[0].mark).toBeFalsy();
});

test('sessions are in UTC, under a role that row security binds', async () => {
  const { rows } = await engine.pool.query(`
    select rolsuper or rolbypassrls as bypasses, current_setting('TimeZone') as zone,
      (select count(*)::int from pg_class where relrowsecurity and not relforcerowsecurity) as unforced
    from pg_roles where rolname = current_user`);
  expect(rows).toEqual([{ bypasses: false, zone: 'UTC', unforced: 0 }]);
});
