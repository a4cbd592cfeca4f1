-- An approval is of one exact text, so whoever adds or edits an article, by
-- whatever tool, gets a draft.
create or replace function keep_review_honest() returns trigger
language plpgsql as $$
declare
    review constant text[] := '{review_status,reviewed_by,reviewed_at,revision}';
begin
    if tg_op = 'INSERT' then
        new.review_status := 'draft';
    else
        -- Approving gives an undated draft its date, which is no edit.
        if new.review_status = 'approved' then
            old.published_at := coalesce(old.published_at, new.published_at);
        end if;
        if to_jsonb(new) - review <> to_jsonb(old) - review then
            new.review_status := 'draft';
            new.revision := old.revision + 1;
        end if;
    end if;
    if new.review_status = 'draft' then
        new.reviewed_by := null;
        new.reviewed_at := null;
    end if;
    return new;
end $$;

create or replace trigger keep_review_honest before insert or update on articles
for each row execute function keep_review_honest();

-- So that a save can name the version that it saw, as an article's does.
create or replace function count_revisions() returns trigger
language plpgsql as $$
begin
    if to_jsonb(new) - 'revision' <> to_jsonb(old) - 'revision' then
        new.revision := old.revision + 1;
    end if;
    return new;
end $$;

create or replace trigger count_revisions before update on partner_services
for each row execute function count_revisions();
create or replace trigger count_revisions before update on medicines
for each row execute function count_revisions();
create or replace trigger count_revisions before update on conditions
for each row execute function count_revisions();
