-- Who shares `scope` with the signed-in person. A function keeps its own plan;
-- written into the policies, this is set up afresh, many times, per statement.
create or replace function patients_sharing(scope text) returns uuid[]
language plpgsql stable as $$
begin
    return array(
        select patient_id from public.share_grants
        where viewer_id = nullif(current_setting('app.user_id', true), '')::uuid
            and revoked_at is null and scope = any (scopes));
end $$;

-- A patient's rows arrive over months, so each lies on another page of the
-- table. This copy keeps them together. Drizzle cannot declare `include`.
create index if not exists short_records_by_time
on records (owner_id, table_name, at, id) include (data)
where not octet_length(data::text) > 1000;

-- The copy spares a read the table only once a vacuum has seen the row.
alter table records set (autovacuum_vacuum_insert_scale_factor = 0.01);

-- Of a batch, the rows that would take a table past its entry in `limits`, each
-- with its reason. A marker for a row that is not there gets none: it is only
-- left out. The caller holds the owner's lock, and writes all the other rows.
-- Being strict, it is not even called without limits.
create or replace function rows_past_limits(
    account uuid, batch json, limits jsonb,
    max_plans int, max_revisions int, row_bytes int
) returns jsonb language plpgsql strict as $$
declare
    size_of jsonb := (select sizes from sync_states where owner_id = account);
    revisions_of jsonb;
    plans int;
    refused jsonb;
    reason text;
    change record;
begin
    for change in
        select table_name, sent.id, sent.data is null as is_marker,
            sent.data ->> 'planId' as plan,
            (coalesce(octet_length(sent.data::text), 1) - 1) / row_bytes + 1 - coalesce(stored.size, 0) as growth,
            sent.updated_at > stored.updated_at as is_later
        from (
            select distinct on (table_name, id) * from json_to_recordset(batch) as sent (
                table_name text, id uuid, updated_at timestamptz, from_end int, data json)
            where limits ? table_name
            order by table_name, id, updated_at desc, data is null desc, data::text collate "C" desc
        ) as sent left join lateral (
            select id, updated_at, (coalesce(octet_length(data::text), 1) - 1) / row_bytes + 1 as size
            from records
            where owner_id = account and table_name = sent.table_name and id = sent.id limit 1
        ) as stored on true
        where stored.id is null or (table_name <> 'plan-revisions' and sent.updated_at >= stored.updated_at)
        order by from_end desc
    loop
        -- On a tie the stored row may stay, so only a later one makes room.
        continue when change.growth = 0 or (change.growth < 0 and not change.is_later);
        if not size_of ? change.table_name then
            size_of := size_of || jsonb_build_object(change.table_name, (
                select coalesce(sum((coalesce(octet_length(data::text), 1) - 1) / row_bytes + 1), 0)
                from records where owner_id = account and table_name = change.table_name));
        end if;
        reason := case
            when change.growth > 0 and (size_of ->> change.table_name)::bigint + change.growth > (limits ->> change.table_name)::bigint
            then 'too_many_rows:' || (limits ->> change.table_name) end;

        if reason is null and change.table_name = 'plan-revisions' then
            if revisions_of is null then
                select coalesce(jsonb_object_agg(plan, count), '{}'), count(*) into revisions_of, plans
                from (
                    select data ->> 'planId' as plan, count(*) from records
                    where owner_id = account and table_name = 'plan-revisions' group by 1
                ) as counted;
            end if;
            if not revisions_of ? change.plan and plans >= max_plans then
                reason := 'too_many_plans:' || max_plans;
            elsif (revisions_of ->> change.plan)::int >= max_revisions then
                reason := 'too_many_revisions:' || max_revisions;
            else
                plans := plans + (not revisions_of ? change.plan)::int;
                revisions_of := revisions_of || jsonb_build_object(
                    change.plan, coalesce((revisions_of ->> change.plan)::int, 0) + 1);
            end if;
        end if;

        if reason is null then
            size_of := size_of || jsonb_build_object(
                change.table_name, (size_of ->> change.table_name)::bigint + change.growth);
        else
            refused := coalesce(refused, '{}') || jsonb_build_object(
                change.table_name || ' ' || change.id, case when not change.is_marker then reason end);
        end if;
    end loop;
    update sync_states set sizes = size_of where owner_id = account and sizes <> size_of;
    return refused;
end $$;
