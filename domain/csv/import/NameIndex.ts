import { getFullName, normalizeText } from '../../students/names';
import type { StudentDraft } from './draft';

type Person = Pick<
  StudentDraft,
  'firstName' | 'lastName' | 'parentName' | 'parentEmail' | 'parentPhone'
> &
  Partial<Pick<StudentDraft, 'sourceId'>>;

interface Identity {
  sourceId: string | null;
  /** The parent's name, email and phone in comparable form, each '' if absent. */
  contactKeys: string[];
}

interface Candidate<Entry> {
  entry: Entry;
  identity: Identity;
}

/** The entries that share a name. Two maps keep a look-up constant however many there are. */
interface NameGroup<Entry> {
  /** The latest entry with each id or contact detail. */
  byDetail: Map<string, Candidate<Entry>>;
  /** The latest entry with each combination of present and absent details. */
  byPresence: Map<string, Candidate<Entry>>;
}

/** Finds a student by name, ignoring case and accents, and distinguishes equal names by their contact. */
export class NameIndex<Entry extends Person> {
  private readonly groupsByName = new Map<string, NameGroup<Entry>>();

  add(entry: Entry): void {
    const nameKey = getNameKey(entry);
    const group: NameGroup<Entry> = this.groupsByName.get(nameKey) ?? {
      byDetail: new Map(),
      byPresence: new Map(),
    };
    this.groupsByName.set(nameKey, group);
    const candidate = { entry, identity: getIdentity(entry) };
    const details = listDetails(candidate.identity);
    for (const detail of details) if (detail) group.byDetail.set(detail, candidate);
    group.byPresence.set(details.map(Boolean).join(), candidate);
  }

  findSamePerson(person: Person): Entry | undefined {
    const group = this.groupsByName.get(getNameKey(person));
    if (!group) return undefined;
    const identity = getIdentity(person);
    const candidates = [
      ...listDetails(identity).flatMap((detail) => group.byDetail.get(detail) ?? []),
      ...group.byPresence.values(),
    ];
    return candidates.find((candidate) => isSameIdentity(candidate.identity, identity))?.entry;
  }

  hasName(person: Person): boolean {
    return this.groupsByName.has(getNameKey(person));
  }
}

function listDetails({ sourceId, contactKeys }: Identity): string[] {
  return [sourceId ?? '', ...contactKeys];
}

function getNameKey(person: Person): string {
  return normalizeText(getFullName(person));
}

function getIdentity({ sourceId = null, parentName, parentEmail, parentPhone }: Person): Identity {
  const contactKeys = [
    normalizeText(parentName ?? ''),
    parentEmail?.toLowerCase() ?? '',
    parentPhone?.replace(/\D/g, '') ?? '',
  ];
  return { sourceId, contactKeys };
}

/** Entries with one name are one person unless their ids differ, or every contact detail that both have differs. */
function isSameIdentity(first: Identity, second: Identity): boolean {
  if (first.sourceId && second.sourceId) return first.sourceId === second.sourceId;
  let hasConflict = false;
  for (const [index, key] of first.contactKeys.entries()) {
    if (!key || !second.contactKeys[index]) continue;
    if (key === second.contactKeys[index]) return true;
    hasConflict = true;
  }
  return !hasConflict;
}
