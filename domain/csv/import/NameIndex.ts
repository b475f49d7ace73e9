import { getFullName, normalizeText } from '../../students/names';
import type { StudentDraft } from './draft';

export type Person = Pick<
  StudentDraft,
  'firstName' | 'lastName' | 'parentName' | 'parentEmail' | 'parentPhone'
> &
  Partial<Pick<StudentDraft, 'sourceId'>>;

interface Identity {
  sourceId: string | null;
  /** The parent's name, email and phone in comparable form, each '' if absent. */
  contactKeys: string[];
}

/** Finds a student by name, ignoring case and accents, and tells namesakes apart by their contact. */
export class NameIndex<Entry extends Person> {
  private readonly entriesByName = new Map<string, { entry: Entry; identity: Identity }[]>();

  add(entry: Entry): void {
    const nameKey = getNameKey(entry);
    const namesakes = this.entriesByName.get(nameKey) ?? [];
    namesakes.push({ entry, identity: getIdentity(entry) });
    this.entriesByName.set(nameKey, namesakes);
  }

  findSamePerson(person: Person): Entry | undefined {
    const namesakes = this.entriesByName.get(getNameKey(person));
    if (!namesakes) return undefined;
    const identity = getIdentity(person);
    return namesakes.find((namesake) => isSameIdentity(namesake.identity, identity))?.entry;
  }

  countNamesakes(person: Person): number {
    return this.entriesByName.get(getNameKey(person))?.length ?? 0;
  }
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

/** Namesakes are one person unless their ids differ, or every contact detail that both have differs. */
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
