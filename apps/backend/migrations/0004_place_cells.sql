-- The database's form of `cellOf`.
CREATE FUNCTION cell_x(lng double precision, level integer) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN least((1 << level) - 1, floor((lng + 180) / 360 * (1 << level)))::integer;
--> statement-breakpoint
CREATE FUNCTION cell_y(lat double precision, level integer) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN greatest(0, least((1 << level) - 1, floor(
  (0.5 - asinh(tan(radians(greatest(-86, least(86, lat))))) / (2 * pi())) * (1 << level)
)))::integer;
--> statement-breakpoint
-- Runs once a statement, so an import's batch costs one upsert. Its argument is a query for the rows
-- that came (1) and went (-1). Cells are written in order, so that two writers cannot deadlock.
CREATE FUNCTION count_place_cells() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    INSERT INTO place_cells AS cell (level, kind, x, y, fenced, water, places, lat_sum, lng_sum)
    SELECT * FROM (
      SELECT level, kind, x >> (12 - level), y >> (12 - level), fenced, water,
        sum(change) AS places, sum(change * lat) AS lat_sum, sum(change * lng) AS lng_sum
      FROM (
        SELECT change, kind, cell_x(lng, 12) AS x, cell_y(lat, 12) AS y,
          fenced IS TRUE AS fenced, water IS TRUE AS water,
          (lat * 1e6)::bigint AS lat, (lng * 1e6)::bigint AS lng
        FROM (%s) AS changed OFFSET 0
      ) AS placed, generate_series(4, 12, 2) AS level
      GROUP BY 1, 2, 3, 4, 5, 6
    ) AS net
    WHERE (places, lat_sum, lng_sum) <> (0, 0, 0)
    ORDER BY 1, 2, 3, 4, 5, 6
    ON CONFLICT ON CONSTRAINT place_cells_pkey DO UPDATE SET
      places = cell.places + excluded.places,
      lat_sum = cell.lat_sum + excluded.lat_sum,
      lng_sum = cell.lng_sum + excluded.lng_sum
  $sql$, TG_ARGV[0]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER places_added AFTER INSERT ON places REFERENCING NEW TABLE AS came
FOR EACH STATEMENT EXECUTE FUNCTION count_place_cells('SELECT 1 AS change, * FROM came');
--> statement-breakpoint
CREATE TRIGGER places_changed AFTER UPDATE ON places REFERENCING OLD TABLE AS went NEW TABLE AS came
FOR EACH STATEMENT EXECUTE FUNCTION
  count_place_cells('SELECT 1 AS change, * FROM came UNION ALL SELECT -1, * FROM went');
--> statement-breakpoint
CREATE TRIGGER places_removed AFTER DELETE ON places REFERENCING OLD TABLE AS went
FOR EACH STATEMENT EXECUTE FUNCTION count_place_cells('SELECT -1 AS change, * FROM went');
