const MINUTE_MS = 60_000;
const LOOK_EVERY_MS = 1000;
/** No zone changes its offset twice within this. */
const STEADY_MS = 7 * 24 * 60 * MINUTE_MS;

type Offsets = (instant: number) => number;

const engineOffsets: Offsets = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** Reads the offsets of the system's present zone off the times that `Intl` shows. */
function systemOffsets(): Offsets {
  const format = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  function ask(instant: number): number {
    const at = instant - (instant % MINUTE_MS);
    const shown = format.format(at);
    const [month = 1, day, year = 0, hour = 0, minute] = (shown.match(/\d+/g) ?? []).map(Number);
    // An iPhone's 24-hour switch can overrule the locale.
    const half = /[AP]M/.exec(shown)?.[0];
    const hours = half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour;
    return Date.UTC(year, month - 1, day, hours, minute) - at;
  }

  // Each question crosses into native code, and a pass over the reminders has thousands.
  const known = new Map<number, number>();
  function atStartOf(span: number): number {
    const offset = known.get(span) ?? ask(span * STEADY_MS);
    known.set(span, offset);
    return offset;
  }

  return (instant) => {
    // Far enough back, the system's calendar is the Julian one.
    const at = Math.max(0, instant);
    const span = Math.floor(at / STEADY_MS);
    return atStartOf(span) === atStartOf(span + 1) ? atStartOf(span) : ask(at);
  };
}

let offsets = engineOffsets;

/** How far the device's clock is ahead of UTC at an instant. All local times derive from this. */
export const offsetAt: Offsets = (instant) => offsets(instant);

/** For an engine whose `Date` stays in the zone of its launch: leaves `Date` once the zone changes. */
export function followZone(nameOfZone: () => string | null): void {
  let name = nameOfZone();
  let lookedAt = Date.now();
  let current = engineOffsets;
  offsets = (instant) => {
    if (Math.abs(Date.now() - lookedAt) >= LOOK_EVERY_MS) {
      const former = name;
      name = nameOfZone();
      lookedAt = Date.now();
      if (name !== former) current = systemOffsets();
    }
    return current(instant);
  };
}
