#!/bin/sh
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback.
set -eu

# Debian keeps the server's programs off PATH.
bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1)
bin=${bin:-$(pg_config --bindir 2>/dev/null || true)}
if [ ! -x "$bin/initdb" ]; then
  echo 'This needs the PostgreSQL server: apt-get install postgresql, or brew install postgresql.' >&2
  exit 1
fi

# Not under TMPDIR, which may be closed to the postgres user.
folder=$(mktemp -d /tmp/rdt-postgres.XXXXXX)
as_owner=
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner='setpriv --reuid=postgres --regid=postgres --clear-groups'
fi
postgres() (
  program=$1
  shift
  cd "$folder" && $as_owner "$bin/$program" -D "$folder/data" "$@" >/dev/null
)
trap 'postgres pg_ctl stop -m immediate || true; rm -rf "$folder"' EXIT
trap 'exit 130' HUP INT TERM

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
chmod a+r "$folder/password"
postgres initdb -U postgres -A scram-sha-256 --pwfile password -E UTF8 --no-locale --no-sync
postgres pg_ctl start -w -l log -o "-h 127.0.0.1 -p $port -k $folder" || { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres" "$@"
