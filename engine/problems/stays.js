export const stayProblems = {
  checkOutNotAfterCheckIn: {
    en: 'Check-out must be later than check-in.',
    de: 'Die Abreise muss nach der Anreise liegen.',
    hr: 'Odlazak mora biti nakon dolaska.',
  },
  stayTooLong: {
    en: 'A stay can be at most {{max}} nights.',
    de: 'Ein Aufenthalt darf höchstens {{max}} Nächte dauern.',
    hr: 'Boravak može trajati najviše {{max}} noći.',
  },
  guestLimit: {
    en: 'Too many guests: the limit for {{unit}} is {{max}}.',
    de: 'Zu viele Gäste: In {{unit}} sind höchstens {{max}} möglich.',
    hr: 'Previše gostiju: najveći broj za {{unit}} je {{max}}.',
  },
  moreAgesThanChildren: {
    en: 'There are more ages than children.',
    de: 'Es gibt mehr Altersangaben als Kinder.',
    hr: 'Upisano je više dobi nego djece.',
  },
  unitSwitchedOff: {
    en: '{{unit}} is switched off.',
    de: '{{unit}} ist ausgeschaltet.',
    hr: 'Jedinica {{unit}} je isključena.',
  },
  overlap: {
    status: 409,
    en: 'These dates overlap the stay of {{guest}}, {{checkIn, date}} to {{checkOut, date}}.',
    de: 'Diese Daten überschneiden sich mit dem Aufenthalt von {{guest}}, {{checkIn, date}} bis {{checkOut, date}}.',
    hr: 'Ovi se datumi preklapaju s boravkom gosta {{guest}}, od {{checkIn, date}} do {{checkOut, date}}',
  },
  overlapsBlock: {
    kindOf: 'overlap',
    status: 409,
    en: 'These dates overlap nights that are closed, {{checkIn, date}} to {{checkOut, date}}.',
    de: 'Diese Daten überschneiden sich mit gesperrten Nächten, {{checkIn, date}} bis {{checkOut, date}}.',
    hr: 'Ovi se datumi preklapaju sa zatvorenim noćima, od {{checkIn, date}} do {{checkOut, date}}',
  },
  forbiddenMove: {
    status: 409,
    en: "The reservation's status does not allow this. It may have changed on another device.",
    de: 'Der Status der Reservierung erlaubt das nicht. Vielleicht wurde er auf einem anderen Gerät geändert.',
    hr: 'Status rezervacije to ne dopušta. Možda je promijenjen na drugom uređaju.',
  },
  notANewStatus: {
    en: 'A new reservation is pending or confirmed.',
    de: 'Eine neue Reservierung ist angefragt oder bestätigt.',
    hr: 'Nova rezervacija može biti na čekanju ili potvrđena.',
  },
  noShowTooEarly: {
    status: 409,
    en: 'A no-show can be recorded only after the check-in date, {{checkIn, date}}.',
    de: 'Ein Nichterscheinen kann erst nach dem Anreisetag eingetragen werden, dem {{checkIn, date}}.',
    hr: 'Nedolazak se može zabilježiti tek nakon dana dolaska ({{checkIn, date}}).',
  },
  documentNeeded: {
    status: 409,
    en: "Check-in needs the lead guest's document number, or a confirmed skip.",
    de: 'Für den Check-in wird die Dokumentnummer des Hauptgasts oder ein bestätigtes Überspringen benötigt.',
    hr: 'Za prijavu treba broj isprave glavnog gosta ili potvrda da se preskače.',
  },
  partySizeNeeded: {
    status: 409,
    en: 'Enter the number of guests before check-in.',
    de: 'Geben Sie vor dem Check-in die Zahl der Gäste ein.',
    hr: 'Prije prijave upišite broj gostiju.',
  },
  stayClosed: {
    status: 409,
    en: 'A cancelled or no-show stay cannot be changed. Rebook it instead.',
    de: 'Ein stornierter oder nicht angetretener Aufenthalt kann nicht geändert werden. Buchen Sie ihn neu.',
    hr: 'Otkazani boravak ili nedolazak ne može se mijenjati. Rezervirajte ga ponovno.',
  },
  cannotRebook: {
    status: 409,
    en: 'Only a cancelled or no-show stay can be rebooked.',
    de: 'Nur ein stornierter oder nicht angetretener Aufenthalt kann neu gebucht werden.',
    hr: 'Ponovno se može rezervirati samo otkazani boravak ili nedolazak.',
  },
  alreadyRebooked: {
    status: 409,
    en: 'This stay has already been rebooked.',
    de: 'Dieser Aufenthalt wurde bereits neu gebucht.',
    hr: 'Ovaj je boravak već ponovno rezerviran.',
  },
};
