-- Grants of the first release take the name that their viewer has today.
update share_grants set viewer_name = display_name from profiles
where profiles.id = viewer_id and viewer_name = '';

-- A policy cannot compare a row with what it was, so this does.
create or replace function guard_grant() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
    caller uuid := nullif(current_setting('app.user_id', true), '')::uuid;
    -- A viewer may only end a grant, and an ended one only be acknowledged.
    only_field text := case
        when caller = old.viewer_id then 'revoked_at'
        when old.revoked_at is not null then 'acknowledged' end;
begin
    if (new.id, new.patient_id, new.viewer_id, new.created_at)
        is distinct from (old.id, old.patient_id, old.viewer_id, old.created_at)
        or to_jsonb(new) - only_field <> to_jsonb(old) - only_field then
        raise insufficient_privilege;
    end if;
    if old.revoked_at is null and new.revoked_at is not null then
        new.barred_invites := array(
            select id from share_invites where patient_id = old.patient_id and used_at is null);
        -- A patient needs no notice of somebody whom they have just shut out.
        new.acknowledged := old.acknowledged or caller is not distinct from old.patient_id;
    end if;
    return new;
end $$;

create or replace trigger guard_grant before update on share_grants
for each row execute function guard_grant();

-- All that a viewer may know of the patients who now share with them. The
-- caller is among them, so that a preview shows exactly the same.
drop function if exists my_patients();
create function my_patients()
returns table (id uuid, name text, time_zone text, last_sync_at timestamptz, all_synced_at timestamptz)
language sql stable security definer set search_path = public, pg_temp as $$
    select p.id, p.display_name, p.time_zone, s.last_sync_at, least(s.last_sync_at, (
        select min(synced_at) from device_syncs d
        where d.owner_id = p.id and d.awaited_until > s.last_sync_at))
    from profiles p
    left join sync_states s on s.owner_id = p.id
    where p.id = any (array(
        select patient_id from share_grants
        where viewer_id = nullif(current_setting('app.user_id', true), '')::uuid
            and revoked_at is null
    ) || nullif(current_setting('app.user_id', true), '')::uuid)
$$;

-- Present viewers only: a grant itself keeps the name with which one joined.
create or replace function my_viewers() returns table (id uuid, name text)
language sql stable security definer set search_path = public, pg_temp as $$
    select id, display_name from profiles where id in (
        select viewer_id from share_grants
        where patient_id = nullif(current_setting('app.user_id', true), '')::uuid
            and revoked_at is null)
$$;
