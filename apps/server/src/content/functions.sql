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
        old.published_at := coalesce(old.published_at, new.published_at);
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
