-- Losing a rate limit's count in a crash is harmless, and this spares each use a disk flush.
ALTER TABLE "rate_counters" SET UNLOGGED;
