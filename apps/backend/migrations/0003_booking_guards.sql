-- A range leaves out its end, so back-to-back slots do not collide.
ALTER TABLE "booking_slots" ADD CONSTRAINT "booking_slots_no_overlap"
	EXCLUDE USING gist ("provider_id" WITH =, "lane" WITH =, tstzrange("start", "end") WITH &&)
	WHERE ("reserved");--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The ledger is append-only' USING ERRCODE = 'restrict_violation';
END $$;--> statement-breakpoint
CREATE TRIGGER "ledger_entries_append_only"
	BEFORE UPDATE OR DELETE OR TRUNCATE ON "ledger_entries"
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
