import { addDays } from '@rentals/engine';

import { takingTurns } from './turns.js';
import { createPages, describePage } from './pages.js';
import { isUnsettled, monthOf, openSince } from './tables.js';

const FORMAT = 1;

const ALWAYS = 'always';
const PARTS_OF_A_STAY = ['guests', 'payments', 'invoices'];
const NEVER_SYNCED = { cursor: null, synced: false, lastSyncAt: null, received: 0, total: 0 };

/** The stored pages in the order of need: for Today, for any open stay, and the past. */
function inStages(keys, now) {
  const firstOpen = monthOf(openSince(now));
  const [from, to] = [-2, 7].map((days) => monthOf(addDays(now.slice(0, 10), days)));
  const stages = { today: [], open: [], past: [] };
  for (const page of keys.map(describePage)) {
    const { type, shelf } = page;
    const canWait =
      PARTS_OF_A_STAY.includes(type) && shelf !== ALWAYS && (shelf < from || shelf > to);
    if (shelf !== ALWAYS && shelf < firstOpen) stages.past.push(page);
    else stages[canWait ? 'open' : 'today'].push(page);
  }
  stages.past.sort((a, b) => b.shelf.localeCompare(a.shelf));
  return stages;
}

function readPosition(text) {
  try {
    const position = JSON.parse(text);
    return position.format === FORMAT ? position : null;
  } catch {
    return null;
  }
}

/**
 * The device's copy of one owner's records, and its `position` in the server's feed. All of it can
 * be fetched again, so trouble here is only reported: `onTrouble('full' | 'damaged' | null)`.
 */
export async function openCache({ storage, keys, prefix, cipher, now, newId, onTrouble }) {
  const [pagePrefix, positionKey, writerKey] = ['pages/', 'position', 'writer'].map(
    (name) => prefix + name,
  );
  // Browser tabs share one storage. The tab opened last writes the pages; the others only read.
  const writer = newId();
  let hasClaim = await storage.write([[writerKey, writer]]).then(
    () => true,
    () => false,
  );
  const [stored] = await storage.read([positionKey]);
  const position = readPosition(stored);
  const pageKeys = keys.filter((key) => key.startsWith(pagePrefix));
  const pages = createPages({ prefix: pagePrefix, keys: pageKeys, cipher });
  const inTurn = takingTurns();
  let unusable = position ? [] : pageKeys;
  if (unusable.length > 0) onTrouble('damaged');

  async function store(entries, emptied) {
    const positionText = JSON.stringify({ ...cache.position, format: FORMAT });
    if (!hasClaim) await storage.write([[writerKey, writer]]);
    hasClaim = true;
    if ((await storage.read([writerKey]))[0] !== writer) return;
    // The position goes last, so that it never claims more than the pages hold.
    await storage.write([...entries, [positionKey, positionText]]);
    await storage.remove([...emptied, ...unusable]);
    unusable = [];
  }

  /** A stay is shelved by the month of its check-out, and its parts go with it. */
  function shelfFor(type, record) {
    if (record.deleted) return pages.shelfOf(record.id) ?? ALWAYS;
    if (PARTS_OF_A_STAY.includes(type)) return pages.shelfOf(record.reservationId) ?? ALWAYS;
    const hasNights = type === 'reservations' || type === 'blocks';
    return hasNights && !isUnsettled(record) ? monthOf(record.checkOut) : ALWAYS;
  }

  const cache = {
    position: position ?? NEVER_SYNCED,
    stages: inStages(position ? pageKeys : [], now),
    get: pages.get,
    drop: pages.drop,
    everyRecord: pages.everyRecord,

    /**
     * Reads some stored pages, and gives the function that takes them in and returns their records
     * as changes. A damaged page makes the feed start over.
     */
    async read(wanted) {
      const texts = await storage.read(wanted.map((page) => page.key));
      return () =>
        wanted.flatMap((page, index) => {
          try {
            return pages.take(page, texts[index]);
          } catch {
            unusable.push(page.key);
            cache.position = { ...cache.position, cursor: null };
            onTrouble('damaged');
            return [];
          }
        });
    },

    /** `partsOf(type, reservationId)` gives the guests, payments or invoices now known. */
    put(type, record, partsOf) {
      const shelf = shelfFor(type, record);
      const hasMoved = pages.shelfOf(record.id) !== shelf;
      pages.put(type, record, shelf);
      if (type !== 'reservations' || !hasMoved) return;
      for (const partType of PARTS_OF_A_STAY) {
        for (const part of partsOf(partType, record.id)) {
          if (pages.get(part.id) === part) pages.put(partType, part, shelf);
        }
      }
    },

    save: () =>
      inTurn(() =>
        pages.save(store).then(
          () => cache.position.cursor && onTrouble(null),
          () => onTrouble('full'),
        ),
      ),
  };
  return cache;
}
