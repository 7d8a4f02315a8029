-- Call events that the webhook has not accepted yet.
CREATE TABLE IF NOT EXISTS events (id INTEGER PRIMARY KEY AUTOINCREMENT, body TEXT);

-- The trunk account, in the form that Kamailio's uac module reads. start.sh fills it from the settings.
DROP TABLE IF EXISTS uacreg;
CREATE TABLE uacreg (
  l_uuid VARCHAR DEFAULT 'tresen',
  l_username VARCHAR,
  l_domain VARCHAR,
  r_username VARCHAR,
  r_domain VARCHAR,
  realm VARCHAR DEFAULT '',
  auth_username VARCHAR,
  auth_password VARCHAR,
  auth_ha1 VARCHAR DEFAULT '',
  auth_proxy VARCHAR,
  expires INTEGER DEFAULT 600,
  flags INTEGER DEFAULT 0,
  reg_delay INTEGER DEFAULT 0,
  contact_addr VARCHAR DEFAULT '',
  socket VARCHAR DEFAULT ''
);

CREATE TABLE IF NOT EXISTS version (table_name VARCHAR PRIMARY KEY, table_version INTEGER);
REPLACE INTO version VALUES ('uacreg', 5);
