import { DOCUMENT_FIELDS } from '@rentals/engine';

const MAX_RECORDS = 100;
const MAX_CHARACTERS = 300_000;

/** A page of guests keeps their document fields apart, encrypted in one piece. */
function encode(type, records, cipher) {
  if (type !== 'guests') return JSON.stringify({ records });
  const blank = Object.fromEntries(DOCUMENT_FIELDS.map((field) => [field, undefined]));
  return JSON.stringify({
    records: records.map((guest) => ({ ...guest, ...blank })),
    documents: cipher.seal(records.map((guest) => DOCUMENT_FIELDS.map((field) => guest[field]))),
  });
}

function decode(text, cipher) {
  const { records, documents } = JSON.parse(text);
  if (!records.every((record) => record.id)) throw new Error('A stored record has no id.');
  if (!documents) return records;
  cipher.open(documents).forEach((values, index) => {
    if (records[index].deleted) return;
    DOCUMENT_FIELDS.forEach((field, at) => (records[index][field] = values[at]));
  });
  return records;
}

/** A page's key is `<prefix><type>/<shelf>/<number>`. */
export function describePage(key) {
  const [type, shelf, number] = key.split('/').slice(-3);
  return { key, type, shelf, number: Number(number) };
}

/**
 * The server's records as they are stored: in small pages, on shelves that can be read one by one.
 * A record that changes while its page is unread goes on another page, and the older copy is dropped
 * when that page is read.
 */
export function createPages({ prefix, keys, cipher }) {
  const pageOf = new Map();
  const withRoom = new Map();
  const changed = new Set();
  let lastNumber = keys.reduce((last, key) => Math.max(last, describePage(key).number), 0);

  function newPage(type, shelf) {
    lastNumber += 1;
    return { type, shelf, key: `${prefix}${type}/${shelf}/${lastNumber}`, records: new Map() };
  }

  function place(page, record) {
    page.records.set(record.id, record);
    pageOf.set(record.id, page);
  }

  function drop(id) {
    const page = pageOf.get(id);
    if (!page) return;
    page.records.delete(id);
    pageOf.delete(id);
    changed.add(page);
  }

  function put(type, record, shelf) {
    let page = pageOf.get(record.id);
    if (page?.shelf !== shelf) {
      drop(record.id);
      page = withRoom.get(type + shelf);
      if (!page || page.records.size >= MAX_RECORDS) page = newPage(type, shelf);
      withRoom.set(type + shelf, page);
    }
    place(page, record);
    changed.add(page);
  }

  /** A page of unusually long records is halved until each part is small. */
  function entriesOf(page) {
    const records = [...page.records.values()];
    const text = encode(page.type, records, cipher);
    if (text.length <= MAX_CHARACTERS || records.length === 1) return [[page.key, text]];
    const half = newPage(page.type, page.shelf);
    for (const record of records.slice(records.length >> 1)) {
      page.records.delete(record.id);
      place(half, record);
    }
    changed.add(half);
    return [...entriesOf(half), ...entriesOf(page)];
  }

  return {
    put,
    drop,
    get: (id) => pageOf.get(id)?.records.get(id),
    shelfOf: (id) => pageOf.get(id)?.shelf,
    everyRecord: () => [...pageOf].map(([id, { type }]) => ({ type, id })),

    /** Takes in a stored page, and gives those of its records that are news. Throws on damage. */
    take({ key, type, shelf }, text) {
      const page = { key, type, shelf, records: new Map() };
      const news = [];
      for (const record of decode(text, cipher)) {
        const known = pageOf.get(record.id)?.records.get(record.id);
        if (known && known.revision >= record.revision) changed.add(page);
        else {
          drop(record.id);
          place(page, record);
          news.push({ type, record });
        }
      }
      if (page.records.size < MAX_RECORDS) withRoom.set(type + shelf, page);
      return news;
    },

    /** Hands the changed pages to `store(entries, emptiedKeys)`. If it fails they stay changed. */
    async save(store) {
      const isEmpty = (page) => page.records.size === 0;
      const entries = [...changed].filter((page) => !isEmpty(page)).flatMap(entriesOf);
      const saving = [...changed];
      changed.clear();
      try {
        await store(
          entries,
          saving.filter(isEmpty).map((page) => page.key),
        );
      } catch (error) {
        for (const page of saving) changed.add(page);
        throw error;
      }
    },
  };
}
