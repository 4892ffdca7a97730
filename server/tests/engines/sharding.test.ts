import { afterAll, expect, test } from 'vitest';
import { openTestEngine } from '../support/engine';

// What Citus needs of a schema in order to shard it by business.

const engine = await openTestEngine();
afterAll(() => engine.close());

const VIEWS = `
  with tables as (
    select c.oid, relname, relforcerowsecurity, attnum as business
    from pg_class c left join pg_attribute on attrelid = c.oid and attname = 'business_id'
    where relnamespace = 'public'::regnamespace and relkind = 'r'
  ), links as (
    select k.*, child.business as child, parent.business as parent
    from pg_constraint k join tables child on child.oid = conrelid join tables parent on parent.oid = confrelid
  )`;

const namesOf = async (query) =>
  (await engine.pool.query({ text: `${VIEWS} ${query}`, rowMode: 'array' })).rows.flat().sort();

test('only the tables of sign-in and of the server itself belong to no business', async () => {
  expect(await namesOf('select relname from tables where business is null')).toEqual([
    'attempt_counts',
    'backup_schedules',
    'businesses',
    'sessions',
    'sign_in_codes',
    'user_businesses',
    'users',
  ]);
});

const offenders = {
  'every business table has row security forced on':
    'select relname from tables where business is not null and not relforcerowsecurity',
  'every business table has a key': `select relname from tables
    where business is not null and not exists (select from pg_index where indrelid = tables.oid and indisunique)`,
  'every key and index of a business table begins with business_id': `
    select indexrelid::regclass::text from pg_index join tables on tables.oid = indrelid where indkey[0] <> business`,
  'every foreign key between business tables begins with business_id':
    'select conname from links where parent is not null and (conkey[1] <> child or confkey[1] <> parent)',
  'no global table refers to a business table':
    'select conname from links where child is null and parent is not null',
  'no foreign key of a business table sets a value or cascades an update': `
    select conname from links where child is not null and (confdeltype in ('n', 'd') or confupdtype not in ('a', 'r'))`,
  'no table has a trigger': 'select tgname from pg_trigger where not tgisinternal',
  'no policy holds a subquery': `select tablename from pg_policies where concat(qual, with_check) ~* '\\mselect\\M'`,
  'no column takes a time or an id from the database': `
    select relname from pg_attrdef join tables on tables.oid = adrelid
    where pg_get_expr(adbin, adrelid) ~* 'now\\(|current_|nextval|random'`,
};

test.each(Object.entries(offenders))('%s', async (_rule, query) => {
  expect(await namesOf(query)).toEqual([]);
});
