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
