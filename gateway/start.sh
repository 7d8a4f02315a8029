#!/usr/bin/env bash
# Runs rtpengine and Kamailio in the foreground. When one of them ends, the other is stopped.
# settings.env.example describes the environment variables.
set -euo pipefail
cd "$(dirname "$0")"
PATH="$PATH:/usr/sbin"

require_settings() {
  for name in "$@"; do
    if [ -z "${!name:-}" ]; then
      echo "Setting $name is missing. See gateway/settings.env.example." >&2
      exit 1
    fi
  done
}

quote_sql() {
  printf "'%s'" "${1//\'/\'\'}"
}

print_trunk_account_sql() {
  local username host
  username=$(quote_sql "$TRUNK_USERNAME")
  host=$(quote_sql "$TRUNK_HOST")
  echo "INSERT INTO uacreg (l_username, l_domain, r_username, r_domain, auth_username, auth_password, auth_proxy)
        SELECT $username, $host, $username, $host, $username, $(quote_sql "$TRUNK_PASSWORD"), 'sip:' || $host
        WHERE $username != '';"
}

stop_processes() {
  jobs -pr | xargs --no-run-if-empty kill
  wait
}

require_settings LISTEN_IP TLS_CERTIFICATE_PATH TLS_KEY_PATH SIP_REALM SIP_CREDENTIAL_SECRET \
  CALL_EVENT_SECRET CALL_WEBHOOK_URL TRUNK_HOST TRUNK_NETWORKS COUNTRY_CODE

set -o allexport
PUBLIC_IP=${PUBLIC_IP:-$LISTEN_IP}
WEBSOCKET_PORT=${WEBSOCKET_PORT:-8443}
SIP_PORT=${SIP_PORT:-5060}
RTP_PORT_MIN=${RTP_PORT_MIN:-30000}
RTP_PORT_MAX=${RTP_PORT_MAX:-39999}
RTPENGINE_PORT=${RTPENGINE_PORT:-2223}
STATE_DIRECTORY=${STATE_DIRECTORY:-/var/lib/tresen-gateway}
TRUNK_USERNAME=${TRUNK_USERNAME:-}
TRUNK_PASSWORD=${TRUNK_PASSWORD:-}
ALLOWED_DESTINATIONS=${ALLOWED_DESTINATIONS:-^[+]$COUNTRY_CODE}
MAX_CALLS_PER_MINUTE=${MAX_CALLS_PER_MINUTE:-20}
MAX_CONCURRENT_CALLS=${MAX_CONCURRENT_CALLS:-10}
RING_TIMEOUT_MS=${RING_TIMEOUT_MS:-45000}

# Kamailio cannot join strings in a socket or module parameter.
SIP_SOCKET="udp:$LISTEN_IP:$SIP_PORT advertise $PUBLIC_IP:$SIP_PORT"
WEBSOCKET_SOCKET="tls:$LISTEN_IP:$WEBSOCKET_PORT advertise $PUBLIC_IP:$WEBSOCKET_PORT"
LOCAL_SIP_ADDRESS="$LISTEN_IP:$SIP_PORT"
PUBLIC_SIP_ADDRESS="$PUBLIC_IP:$SIP_PORT"
RTPENGINE_SOCKET="udp:127.0.0.1:$RTPENGINE_PORT"
DATABASE_URL="sqlite:///$STATE_DIRECTORY/gateway.db"
QUEUE_CONNECTION="queue=>$DATABASE_URL"
BLOCKED_DESTINATIONS="^[+]($(grep -Ev '^(#|$)' blocked-prefixes.txt | paste -sd '|'))"
set +o allexport

# The database holds the trunk's password.
umask 077
mkdir -p "$STATE_DIRECTORY"
print_trunk_account_sql | cat schema.sql - | sqlite3 -bail "$STATE_DIRECTORY/gateway.db"

trap stop_processes EXIT
trap 'exit 0' INT TERM

rtpengine --config-file="$PWD/rtpengine.conf" --interface="$LISTEN_IP!$PUBLIC_IP" \
  --listen-ng="127.0.0.1:$RTPENGINE_PORT" --port-min="$RTP_PORT_MIN" --port-max="$RTP_PORT_MAX" &
kamailio -DD -E --atexit=no -f "$PWD/kamailio/main.cfg" -Y "$STATE_DIRECTORY" -w "$STATE_DIRECTORY" &
wait -n
