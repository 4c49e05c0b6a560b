import type { ContactsService, DeviceContact } from '../../services/contacts';
import { isValidBirthDate, MIN_BIRTH_YEAR } from './birthDate';
import type { DeviceBirthday } from './importCandidates';

export interface ContactReadProgress {
  contactCount: number;
  birthdayCount: number;
}

interface ContactReadOptions {
  now: Date;
  /** An abort stops the read after the current page. */
  signal?: AbortSignal;
  onProgress?: (progress: ContactReadProgress) => void;
}

// Both platforms scan every contact for each page, so smaller pages make the read slower.
const PAGE_SIZE = 1000;

function extractBirthday({ id, name, birthDate }: DeviceContact, now: Date): DeviceBirthday | null {
  if (!birthDate || !name.trim()) {
    return null;
  }
  const { month, day, year } = birthDate;
  // Address books store an unknown year as a placeholder, such as 1604 or 1900.
  const isYearKnown = year !== null && year > MIN_BIRTH_YEAR && year <= now.getFullYear();
  const birthday = {
    sourceRef: id,
    name: name.trim(),
    month,
    day,
    year: isYearKnown ? year : null,
  };
  return isValidBirthDate(birthday) ? birthday : null;
}

/** Omits contacts without a name or a valid date. */
export async function readContactBirthdays(
  service: Pick<ContactsService, 'readContactPage'>,
  { now, signal, onProgress }: ContactReadOptions,
): Promise<DeviceBirthday[]> {
  // Keyed by id, because a contact recurs if the address book changes between two pages.
  const birthdaysById = new Map<string, DeviceBirthday>();
  let hasNextPage = true;
  for (let offset = 0; hasNextPage && !signal?.aborted; offset += PAGE_SIZE) {
    const page = await service.readContactPage(offset, PAGE_SIZE);
    for (const contact of page.contacts) {
      const birthday = extractBirthday(contact, now);
      if (birthday) {
        birthdaysById.set(contact.id, birthday);
      }
    }
    onProgress?.({
      contactCount: offset + page.contacts.length,
      birthdayCount: birthdaysById.size,
    });
    hasNextPage = page.hasNextPage;
  }
  return [...birthdaysById.values()];
}
