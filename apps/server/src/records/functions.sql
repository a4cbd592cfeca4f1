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
