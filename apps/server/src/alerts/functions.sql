-- Rows that the patient wrote before both sides consented send nothing.
create or replace function start_alert_choice() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    new.since_seq := coalesce((select seq from sync_states where owner_id = new.patient_id), 0);
    new.due_at := 'epoch';
    return new;
end $$;

create or replace trigger start_alert_choice before insert or update of since on alert_choices
for each row execute function start_alert_choice();

-- An ended grant keeps no choice, and one that is allowed again starts afresh.
create or replace function follow_grant() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    if new.revoked_at is not null then
        delete from alert_choices where grant_id = new.id;
    else
        update alert_choices set since = coalesce(new.changed_at, since)
        where grant_id = new.id
            and new.may_alert and scope = any (new.scopes)
            and not (old.may_alert and scope = any (old.scopes));
    end if;
    return null;
end $$;

create or replace trigger follow_grant after update of scopes, may_alert, revoked_at on share_grants
for each row execute function follow_grant();

-- In the write's own transaction, so that no kill can come between the two.
create or replace function wake_alert_choices() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    update alert_choices set due_at = 'epoch' where patient_id = new.owner_id;
    return null;
end $$;

create or replace trigger wake_alert_choices after update on sync_states
for each row when (new.seq <> old.seq) execute function wake_alert_choices();

create or replace trigger wake_alert_choices_first after insert on sync_states
for each row execute function wake_alert_choices();
