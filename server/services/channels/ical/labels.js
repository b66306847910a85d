// What sites write in an event's summary, in the languages of hosts' accounts: lower case, no accents.
const LABELS = {
  helper: ['check-in', 'check in', 'checkin', 'check-out', 'check out', 'checkout'],
  cancelled: [
    'cancelled',
    'canceled',
    'storniert',
    'annulee?',
    'cancelad[ao]',
    'annullat[ao]',
    'otkazano',
  ],
  tentative: [
    ...['tentative', 'pending', 'provisional', 'vorlaufig', 'unter vorbehalt', 'provisoire'],
    ...['provvisori[ao]', 'provisori[ao]', 'tentativ[ao]', 'voorlopig', 'privremeno'],
  ],
  booking: [
    ...['reserved', 'booked', 'reservation', 'booking', 'reserviert', 'gebucht', 'reservee?'],
    ...['reservad[ao]', 'prenotat[ao]', 'riservat[ao]', 'gereserveerd', 'rezervirano'],
  ],
  closure: [
    ...[
      'not available',
      'unavailable',
      'blocked',
      'closed',
      'owner (?:stay|block|use)',
      'maintenance',
    ],
    ...['nicht verfugbar', 'blockiert', 'geblockt', 'gesperrt', 'geschlossen', 'eigenbelegung'],
    ...['indisponible', 'non disponible', 'bloquee?', 'fermee?$'],
    ...['non disponibile', 'bloccat[ao]', 'chiuso', 'no disponible', 'bloquead[ao]', 'cerrado'],
    ...['indisponivel', 'nao disponivel', 'niet beschikbaar', 'geblokkeerd'],
    ...['nedostupno', 'nije dostupno', 'blokirano', 'zatvoreno'],
  ],
};

const STARTS = Object.entries(LABELS).map(([kind, labels]) => [
  kind,
  new RegExp(`^(?:${labels.join('|')})(?![\\p{L}.])`, 'u'),
]);
const PARTS = /\s+[-–—|]\s+|[:()[\]]/;
const PERSON = /^\p{L}[\p{L}\p{M}'’. -]*$/u;
const SITES = /^(airbnb|vrbo|booking\.com|guest|busy|private)$/i;

const plain = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const kindOf = (part) => STARTS.find(([, start]) => start.test(plain(part)))?.[0];

function guestIn(parts) {
  const name = parts.find((part) => !kindOf(part) && PERSON.test(part) && !SITES.test(part));
  if (!name) return undefined;
  const [firstName, ...rest] = name.slice(0, 100).split(/\s+/);
  return { firstName, lastName: rest.join(' ') };
}

/**
 * Reads a summary such as 'Airbnb (Not available)' or 'Réservée - Maëlys'. The first part with a
 * label gives the `kind`, so a guest's name after it is never taken for one.
 */
export function readLabel(summary) {
  const parts = summary.split(PARTS).map((part) => part.trim());
  return { kind: parts.map(kindOf).find(Boolean) ?? 'booking', guest: guestIn(parts) };
}
