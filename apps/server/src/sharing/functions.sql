-- A policy cannot compare a row with what it was, so this does.
create or replace function guard_grant() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    if (new.id, new.patient_id, new.viewer_id, new.created_at)
        is distinct from (old.id, old.patient_id, old.viewer_id, old.created_at) then
        raise insufficient_privilege;
    end if;
    if old.revoked_at is null and new.revoked_at is not null then
        new.barred_invites := array(
            select id from share_invites where patient_id = old.patient_id and used_at is null);
    end if;
    return new;
end $$;

create or replace trigger guard_grant before update on share_grants
for each row execute function guard_grant();

-- All that a viewer may know of the patients who now share with them.
create or replace function my_patients()
returns table (id uuid, name text, time_zone text, last_sync_at timestamptz)
language sql stable security definer set search_path = public, pg_temp as $$
    select p.id, p.display_name, p.time_zone, s.last_sync_at
    from share_grants g
    join profiles p on p.id = g.patient_id
    left join sync_states s on s.owner_id = g.patient_id
    where g.viewer_id = nullif(current_setting('app.user_id', true), '')::uuid
        and g.revoked_at is null
$$;

-- Past viewers are among them, since the access history names them.
create or replace function my_viewers() returns table (id uuid, name text)
language sql stable security definer set search_path = public, pg_temp as $$
    select id, display_name from profiles where id in (
        select viewer_id from share_grants
        where patient_id = nullif(current_setting('app.user_id', true), '')::uuid)
$$;
