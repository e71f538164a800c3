/** The lexicon of one language. docs/finding.md says how to add to it. */
export interface LexiconSource {
  /**
   * Lines of `kind: thing/its other name, a near neighbour; another thing`. An indented line goes
   * on after a semicolon. A thing is known by its first name, which is also that name's main sense.
   */
  rooms: readonly string[];
  /** Words that mostly describe, so that "Sofa orange" is no fruit. Commas or lines part them. */
  qualities: string;
  /** Heads that say next to nothing after a field of use: camping stuff, security device. */
  vagueHeads: readonly string[];
  /** Lines of `category/other name: kind, kind`. The first that fits a thing is offered. */
  categories: string;
  /** What follows one of these words is not what the name denotes: "Cover for sofa". */
  afterHead: readonly string[];
  /** A name denotes what stands on each side of these: "Table and chairs". */
  betweenHeads: readonly string[];
  /** After a number these count or measure: "24 pc" is no computer. */
  counters: readonly string[];
  /** Starts and endings that make words look like compounds: con-tent, por-table, measu-ring. */
  affix: RegExp;
  /** Words that surely start a compound. */
  fronts: readonly string[];
  singularsOf: (word: string) => string[];
}

export interface Thing {
  /** Its first name. */
  id: string;
  names: readonly Name[];
  /** What it is directly a kind of. */
  kinds: readonly Thing[];
  /** The groups of near neighbours that it is in. */
  groups: readonly Thing[][];
  hasMembers: boolean;
}

export interface Name {
  text: string;
  /** Without spaces, since lawn mower and lawnmower are one name. */
  key: string;
  /** All that it may mean. */
  things: readonly Thing[];
  isQuality: boolean;
}

/** What a name means when nothing else tells. A name that several things borrow has no such sense. */
export const mainSenseOf = ({ text, things }: Name): Thing | undefined =>
  things.length === 1 ? things[0] : things.find(({ id }) => id === text);

export const keyOf = (text: string): string => text.replaceAll(' ', '');

/** Each line's text before and after its colon. */
export const linesOf = (text: string): string[][] =>
  text
    .trim()
    .replaceAll('\n  ', '; ')
    .split('\n')
    .map((line) => line.split(': '));

// Lists grow by `concat`, since `push` would reserve room in each of twenty thousand short ones.
const NONE = [] as const;

/** Every name, by its key. */
export function parseNames({ rooms, qualities }: LexiconSource): Map<string, Name> {
  const names = new Map<string, Name>();
  const things = new Map<string, Thing>();

  function addName(thing: Thing, text: string): void {
    const key = keyOf(text);
    const name: Name = names.get(key) ?? { text, key, things: NONE, isQuality: false };
    if (name.things.includes(thing)) return;
    names.set(key, name);
    name.things = name.things.concat(thing);
    thing.names = thing.names.concat(name);
  }
  function thingOf(entry: string): Thing {
    const texts = entry.split('/');
    const id = texts[0] as string;
    let thing = things.get(id);
    if (!thing)
      things.set(id, (thing = { id, names: NONE, kinds: NONE, groups: NONE, hasMembers: false }));
    for (let at = 0; at < texts.length; at += 1) addName(thing, texts[at] as string);
    return thing;
  }

  for (const [entry = '', members = ''] of rooms.flatMap(linesOf)) {
    const kind = thingOf(entry);
    kind.hasMembers = true;
    members.split('; ').forEach((neighbours) => {
      const group = neighbours.split(', ').map(thingOf);
      group.forEach((thing) => {
        thing.kinds = thing.kinds.concat(kind);
        if (group.length > 1) thing.groups = thing.groups.concat([group]);
      });
    });
  }
  for (const entry of qualities.trim().split(/, |\n/)) {
    const known = names.get(keyOf(entry));
    for (const name of known ? [known] : thingOf(entry).names) name.isQuality = true;
  }
  return names;
}
