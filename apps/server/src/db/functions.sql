insert into cursor_epoch select where not exists (select from cursor_epoch);
