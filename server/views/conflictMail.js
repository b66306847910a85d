import { stayTitle } from '#engine';
import { formatsFor } from '#engine/formats.js';
import { textsIn } from '../services/texts.js';

/** Tells the owner of `conflicts`, each a `unit` and the `parties` that hold the same nights in it. */
export function conflictMail({ email, language }, conflicts) {
  const t = textsIn(language);
  const { date } = formatsFor({ language });
  function describe(party) {
    const names = party.leadGuest ? [stayTitle(party), party.siteName] : [t('mail.conflict.block')];
    const who = [...new Set(names)].filter(Boolean).join(', ');
    return `- ${date(party.checkIn)} – ${date(party.checkOut)}: ${who}`;
  }
  const units = new Set(conflicts.map(({ unit }) => unit.name));
  const lists = conflicts.map(({ unit, parties }) =>
    [unit.name, ...parties.map(describe)].join('\n'),
  );
  return {
    to: email,
    subject: `${t('mail.conflict.subject')}: ${[...units].join(', ')}`,
    text: [t('mail.conflict.opening'), ...lists, t('mail.conflict.closing')].join('\n\n'),
  };
}
