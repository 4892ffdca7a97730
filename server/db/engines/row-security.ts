import type pg from 'pg';

/** The role taken on by a login that row security would not bind. */
export const APP_ROLE = 'retail_erp_app';

async function bypassesRowSecurity(client: pg.ClientBase) {
  const { rowCount } = await client.query(
    'select from pg_roles where rolname = session_user and (rolsuper or rolbypassrls)',
  );
  return rowCount === 1;
}

/** Makes the policies bind the tables' owner, and gives a superuser a lesser role to act as. */
export async function enforceRowSecurity(client: pg.ClientBase) {
  const unforced = await client.query<{ name: string }>(`
    select oid::regclass::text as name from pg_class
    where relnamespace = 'public'::regnamespace and relrowsecurity and not relforcerowsecurity`);
  for (const { name } of unforced.rows) {
    await client.query(`alter table ${name} force row level security`);
  }
  if (!(await bypassesRowSecurity(client))) return;
  // Roles belong to the whole cluster, so another database may be creating this one right now.
  await client.query(`
    do $$ begin
      if to_regrole('${APP_ROLE}') is null then create role ${APP_ROLE}; end if;
    exception when duplicate_object or unique_violation then null;
    end $$;
    grant usage on schema public to ${APP_ROLE};
    grant select, insert, update, delete on all tables in schema public to ${APP_ROLE};
    grant usage, select on all sequences in schema public to ${APP_ROLE}`);
}

/** Runs once on each pooled connection, before its first use. */
export async function startSession(client: pg.ClientBase) {
  await client.query(`set time zone 'UTC'; set jit = off; set search_path = public`);
  if (await bypassesRowSecurity(client)) await client.query(`set role ${APP_ROLE}`);
}
