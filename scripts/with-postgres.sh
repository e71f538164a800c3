#!/usr/bin/env bash
# scripts/with-postgres.sh COMMAND...
# Runs the command with TEST_DATABASE_URL naming a throw-away PostgreSQL, installed if missing.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND..." >&2
  exit 2
fi

newest_bin() { compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1 | xargs -r dirname; }

if [ "$(id -u)" -eq 0 ]; then
  as_root=()
  # PostgreSQL refuses to run as root.
  as_owner=(runuser -u postgres --)
else
  as_root=(sudo)
  as_owner=()
fi

if [ -z "$(newest_bin)" ]; then
  "${as_root[@]}" apt-get update -qq
  "${as_root[@]}" env DEBIAN_FRONTEND=noninteractive \
    apt-get install -y -qq --no-install-recommends postgresql
fi
bin=$(newest_bin)

# Under /tmp, since the postgres user may not be able to enter the caller's TMPDIR.
home=$(mktemp -d /tmp/inventory-postgres.XXXXXX)
postgres() { (cd "$home" && "${as_owner[@]}" "$bin/$1" --pgdata=data "${@:2}" >/dev/null); }
stop() {
  if [ -f "$home/data/postmaster.pid" ]; then postgres pg_ctl stop --mode=immediate || true; fi
  rm -rf "$home"
}
trap stop EXIT

password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$home/password"
if [ "$(id -u)" -eq 0 ]; then chown -R postgres "$home"; fi
postgres initdb --username=tester --pwfile=password --auth=scram-sha-256 --no-locale --no-sync

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  process.stdout.write(String(s.address().port));
  s.close();
})')
postgres pg_ctl start --wait --log=log --options="-h 127.0.0.1 -p $port -k $home" || {
  cat "$home/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://tester:$password@127.0.0.1:$port/postgres" "$@"
