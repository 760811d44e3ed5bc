CREATE TABLE region (
  id INTEGER PRIMARY KEY,
  countryCode TEXT NOT NULL,
  country TEXT NOT NULL,
  admin1 TEXT NOT NULL,
  terms TEXT NOT NULL
);

CREATE TABLE zone (id INTEGER PRIMARY KEY, timezoneId TEXT NOT NULL);

-- Rows stand in order of population, so every index can rank its matches without reading them.
CREATE TABLE place (
  rank INTEGER PRIMARY KEY,
  id INTEGER NOT NULL,
  population INTEGER NOT NULL,
  regionId INTEGER NOT NULL REFERENCES region,
  zoneId INTEGER NOT NULL REFERENCES zone,
  latitudeE5 INTEGER NOT NULL,
  longitudeE5 INTEGER NOT NULL,
  asciiName TEXT NOT NULL COLLATE NOCASE,
  name TEXT, -- null where it is the same as asciiName
  county TEXT
);

-- Both indexes carry the region, so that a search can be narrowed without reading the places either.
CREATE INDEX placeByAsciiName ON place (asciiName, regionId);

-- Folded own names that asciiName does not already give, and folded alternate names.
CREATE TABLE searchKey (
  key TEXT NOT NULL,
  rank INTEGER NOT NULL REFERENCES place,
  own INTEGER NOT NULL,
  regionId INTEGER NOT NULL,
  PRIMARY KEY (own, key, rank)
) WITHOUT ROWID;

CREATE VIEW places AS
SELECT rank, place.id, coalesce(name, asciiName) AS name, asciiName, admin1, county, country, countryCode,
  latitudeE5 / 1e5 AS latitude, longitudeE5 / 1e5 AS longitude, timezoneId, population
FROM place JOIN region ON region.id = regionId JOIN zone ON zone.id = zoneId;
