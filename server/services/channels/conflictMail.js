import { findById, obstaclesTo, rangeOf, stayTitle } from '#engine';
import { sendMail } from '../mail.js';

const TEXTS = {
  en: {
    subject: 'Double booking',
    opening: 'These stays hold the same nights:',
    block: 'Your own block',
    closing:
      'Open Today in the app to move one of them to a free unit, or cancel one with its guest.',
  },
  de: {
    subject: 'Doppelbuchung',
    opening: 'Diese Aufenthalte belegen dieselben Nächte:',
    block: 'Ihre eigene Sperre',
    closing:
      'Öffnen Sie „Heute“ in der App, um einen davon in eine freie Einheit zu verlegen, oder stornieren Sie einen in Absprache mit dem Gast.',
  },
  hr: {
    subject: 'Dvostruka rezervacija',
    opening: 'Ovi boravci zauzimaju iste noći:',
    block: 'Vaša blokada',
    closing:
      'Otvorite „Danas” u aplikaciji i premjestite jedan od njih u slobodnu jedinicu ili ga otkažite u dogovoru s gostom.',
  },
};

function describe(occupant, language) {
  const format = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  const names = occupant.leadGuest
    ? [stayTitle(occupant), occupant.siteName]
    : [TEXTS[language].block];
  const dates = [occupant.checkIn, occupant.checkOut].map((date) => format.format(new Date(date)));
  return `- ${dates.join(' – ')}: ${[...new Set(names)].filter(Boolean).join(', ')}`;
}

/** Mails the owner about those of these reservations that are in conflict. False if that failed. */
export async function mailConflicts(ledger, ids) {
  const { email, language } = ledger.catalog.owner;
  const units = new Set();
  const parts = [];
  for (const id of ids) {
    const stay = await ledger.get('reservations', id);
    if (!stay.conflict) continue;
    const unit = findById(ledger.catalog.units, stay.unitId).name;
    const parties = [stay, ...obstaclesTo(stay, await ledger.occupants(rangeOf(stay)))];
    units.add(unit);
    parts.push([unit, ...parties.map((each) => describe(each, language))].join('\n'));
  }
  const { subject, opening, closing } = TEXTS[language];
  const mail = {
    to: email,
    subject: `${subject}: ${[...units].join(', ')}`,
    text: [opening, ...parts, closing].join('\n\n'),
  };
  return parts.length === 0 || sendMail(mail);
}
