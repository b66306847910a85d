/** What a channel's log can say: faults of a poll, then warnings, then news. */
export const channelLogProblems = {
  siteUnreachable: {
    en: 'The site could not be reached, or broke off its answer. Nothing was changed. If this lasts, check the address.',
    de: 'Das Portal war nicht erreichbar oder hat die Antwort abgebrochen. Nichts wurde geändert. Prüfen Sie die Adresse, wenn das anhält.',
    hr: 'Portal nije dostupan ili je prekinuo odgovor. Ništa nije promijenjeno. Ako potraje, provjerite adresu.',
  },
  siteTooSlow: {
    en: 'The site did not answer within {{seconds}} seconds. Nothing was changed, and the next sync tries again.',
    de: 'Das Portal hat nicht innerhalb von {{seconds}} Sekunden geantwortet. Nichts wurde geändert, der nächste Abgleich versucht es erneut.',
    hr: 'Portal nije odgovorio u {{seconds}} sekundi. Ništa nije promijenjeno, a sljedeća sinkronizacija pokušava ponovno.',
  },
  answerTooLarge: {
    en: "The answer is larger than {{megabytes}} MB. Use a calendar that holds only this unit's bookings.",
    de: 'Die Antwort ist größer als {{megabytes}} MB. Verwenden Sie einen Kalender, der nur die Buchungen dieser Einheit enthält.',
    hr: 'Odgovor je veći od {{megabytes}} MB. Upotrijebite kalendar koji sadrži samo rezervacije ove jedinice.',
  },
  tooManyEvents: {
    en: "The calendar has more than {{max}} entries. Use one that holds only this unit's bookings.",
    de: 'Der Kalender hat mehr als {{max}} Einträge. Verwenden Sie einen, der nur die Buchungen dieser Einheit enthält.',
    hr: 'Kalendar ima više od {{max}} unosa. Upotrijebite onaj koji sadrži samo rezervacije ove jedinice.',
  },
  siteRefused: {
    en: 'The site refused access (error {{status}}). Copy the address, and any password, from the site again.',
    de: 'Das Portal hat den Zugriff verweigert (Fehler {{status}}). Kopieren Sie die Adresse und ein etwaiges Passwort erneut vom Portal.',
    hr: 'Portal je odbio pristup (pogreška {{status}}). Ponovno kopirajte adresu i eventualnu lozinku s portala.',
  },
  addressGone: {
    en: 'The site does not know this address (error {{status}}). If this lasts, copy it from the site again.',
    de: 'Das Portal kennt diese Adresse nicht (Fehler {{status}}). Kopieren Sie sie erneut, wenn das anhält.',
    hr: 'Portal ne poznaje ovu adresu (pogreška {{status}}). Ako potraje, ponovno je kopirajte s portala.',
  },
  siteFailed: {
    en: 'The site has a problem of its own (error {{status}}). Nothing was changed, and the next sync tries again.',
    de: 'Das Portal hat selbst ein Problem (Fehler {{status}}). Nichts wurde geändert, der nächste Abgleich versucht es erneut.',
    hr: 'Portal ima poteškoća (pogreška {{status}}). Ništa nije promijenjeno, a sljedeća sinkronizacija pokušava ponovno.',
  },
  addressRedirects: {
    en: 'The address leads on to another one that cannot be followed. Copy the current address from the site.',
    de: 'Die Adresse leitet auf eine andere weiter, der nicht gefolgt werden kann. Kopieren Sie die aktuelle Adresse vom Portal.',
    hr: 'Adresa preusmjerava na drugu koju nije moguće slijediti. Kopirajte trenutačnu adresu s portala.',
  },
  notACalendar: {
    en: 'The address gave a web page or nothing, not a calendar. Copy the calendar export address, which usually ends in .ics.',
    de: 'Die Adresse lieferte eine Webseite oder nichts, keinen Kalender. Kopieren Sie die Exportadresse des Kalenders, die meist auf .ics endet.',
    hr: 'Adresa je vratila web-stranicu ili ništa, a ne kalendar. Kopirajte adresu za izvoz kalendara, koja obično završava s .ics.',
  },
  calendarCutOff: {
    en: 'The calendar arrived incomplete. Nothing was changed, and the next sync tries again.',
    de: 'Der Kalender kam unvollständig an. Nichts wurde geändert, der nächste Abgleich versucht es erneut.',
    hr: 'Kalendar je stigao nepotpun. Ništa nije promijenjeno, a sljedeća sinkronizacija pokušava ponovno.',
  },
  notAlpineBits: {
    en: 'The answer is not a whole AlpineBits message. If this lasts, check the address with your provider.',
    de: 'Die Antwort ist keine vollständige AlpineBits-Nachricht. Prüfen Sie die Adresse mit Ihrem Anbieter, wenn das anhält.',
    hr: 'Odgovor nije potpuna AlpineBits poruka. Ako potraje, provjerite adresu kod pružatelja usluge.',
  },
  channelSaid: {
    en: 'The channel reports: {{text}}',
    de: 'Der Kanal meldet: {{text}}',
    hr: 'Kanal javlja: {{text}}',
  },
  versionRefused: {
    en: 'The channel does not offer bookings over AlpineBits {{version}}. Ask your provider to switch that on.',
    de: 'Der Kanal bietet keine Buchungen über AlpineBits {{version}} an. Bitten Sie Ihren Anbieter, das freizuschalten.',
    hr: 'Kanal ne nudi rezervacije putem protokola AlpineBits {{version}}. Zamolite pružatelja usluge da to uključi.',
  },
  availabilityRefused: {
    en: 'The channel takes no availability from here. Close booked nights there yourself, or ask your provider to switch on FreeRooms.',
    de: 'Der Kanal nimmt von hier keine Verfügbarkeit an. Sperren Sie gebuchte Nächte dort selbst oder lassen Sie FreeRooms freischalten.',
    hr: 'Kanal odavde ne prima raspoloživost. Sami ondje zatvorite rezervirane noći ili zatražite uključivanje funkcije FreeRooms.',
  },
  roomCodeUnknown: {
    en: 'Booking {{ref}} is for room code "{{roomCode}}", which no unit has. Give a unit that code and the booking arrives at the next sync.',
    de: 'Buchung {{ref}} gilt für den Zimmercode „{{roomCode}}“, den keine Einheit hat. Geben Sie einer Einheit diesen Code, dann kommt die Buchung beim nächsten Abgleich.',
    hr: 'Rezervacija {{ref}} odnosi se na šifru sobe „{{roomCode}}” koju nema nijedna jedinica. Dodijelite tu šifru jedinici i rezervacija stiže pri sljedećoj sinkronizaciji.',
  },
  bookingUnreadable: {
    en: 'Booking {{ref}} has no readable room or dates. Look it up at your provider and enter it by hand.',
    de: 'Buchung {{ref}} hat kein lesbares Zimmer oder Datum. Sehen Sie beim Anbieter nach und tragen Sie sie von Hand ein.',
    hr: 'Rezervacija {{ref}} nema čitljivu sobu ili datume. Potražite je kod pružatelja usluge i unesite ručno.',
  },
  secretsUnreadable: {
    en: "The server's secret has changed, so the saved address cannot be read. Enter the address, and any password, again.",
    de: 'Das Geheimnis des Servers hat sich geändert, die gespeicherte Adresse ist nicht lesbar. Geben Sie die Adresse und ein etwaiges Passwort erneut ein.',
    hr: 'Tajna poslužitelja promijenjena je pa se spremljena adresa ne može pročitati. Ponovno unesite adresu i eventualnu lozinku.',
  },
  feedEmpty: {
    en: 'The calendar is suddenly empty. Its bookings are cancelled only if it stays empty for six hours.',
    de: 'Der Kalender ist plötzlich leer. Seine Buchungen werden erst storniert, wenn er sechs Stunden leer bleibt.',
    hr: 'Kalendar je odjednom prazan. Rezervacije se otkazuju tek ako ostane prazan šest sati.',
  },
  eventUnreadable: {
    en: 'The dates of the entry "{{label}}" cannot be read, so it was skipped. Check it on the site.',
    de: 'Die Daten des Eintrags „{{label}}“ sind nicht lesbar, er wurde übersprungen. Prüfen Sie ihn im Portal.',
    hr: 'Datumi unosa „{{label}}” nisu čitljivi pa je preskočen. Provjerite ga na portalu.',
  },
  runningStayMissing: {
    en: 'The stay from {{checkIn, date}} to {{checkOut, date}} has begun, but is no longer in the calendar. It was kept: check whether the guest has left.',
    de: 'Der Aufenthalt vom {{checkIn, date}} bis {{checkOut, date}} hat begonnen, steht aber nicht mehr im Kalender. Er bleibt bestehen: Prüfen Sie, ob der Gast abgereist ist.',
    hr: 'Boravak od {{checkIn, date}} do {{checkOut, date}} je počeo, ali ga više nema u kalendaru. Zadržan je: provjerite je li gost otišao.',
  },
  closureReopened: {
    en: 'The site has reopened the nights from {{checkIn, date}} to {{checkOut, date}}. The reservation that you made of them was kept.',
    de: 'Das Portal hat die Nächte vom {{checkIn, date}} bis {{checkOut, date}} wieder geöffnet. Ihre daraus erstellte Reservierung bleibt bestehen.',
    hr: 'Portal je ponovno otvorio noći od {{checkIn, date}} do {{checkOut, date}}. Rezervacija koju ste od njih napravili je zadržana.',
  },
  closedStayChanged: {
    en: 'The site changed a booking that you had cancelled here, now from {{checkIn, date}} to {{checkOut, date}}. It stays cancelled.',
    de: 'Das Portal hat eine Buchung geändert, die Sie hier storniert hatten, jetzt vom {{checkIn, date}} bis {{checkOut, date}}. Sie bleibt storniert.',
    hr: 'Portal je promijenio rezervaciju koju ste ovdje otkazali, sada od {{checkIn, date}} do {{checkOut, date}}. Ostaje otkazana.',
  },
  stayInConflict: {
    en: 'The booking from {{checkIn, date}} to {{checkOut, date}} overlaps another stay or your own block.',
    de: 'Die Buchung vom {{checkIn, date}} bis {{checkOut, date}} überschneidet sich mit einem anderen Aufenthalt oder Ihrer Sperre.',
    hr: 'Rezervacija od {{checkIn, date}} do {{checkOut, date}} preklapa se s drugim boravkom ili vašom blokadom.',
  },
  cancelledAfterArrival: {
    en: '{{site}} cancelled this stay after the guest checked in. Nothing was changed.',
    de: '{{site}} hat diesen Aufenthalt nach dem Check-in storniert. Nichts wurde geändert.',
    hr: '{{site}} je otkazao ovaj boravak nakon prijave gosta. Ništa nije promijenjeno.',
  },
  changedAfterInvoice: {
    en: '{{site}} changed the dates or price after you issued the invoice. Correct the invoice.',
    de: '{{site}} hat Daten oder Preis nach Ausstellung der Rechnung geändert. Korrigieren Sie die Rechnung.',
    hr: '{{site}} je promijenio datume ili cijenu nakon izdavanja računa. Ispravite račun.',
  },
  olderMessageIgnored: {
    en: 'A message about booking {{ref}} was older than the last one and was ignored.',
    de: 'Eine Nachricht zu Buchung {{ref}} war älter als die letzte und wurde ignoriert.',
    hr: 'Poruka o rezervaciji {{ref}} bila je starija od posljednje i zanemarena je.',
  },
  unknownCancellation: {
    en: 'Booking {{ref}} was cancelled, but had never arrived here.',
    de: 'Buchung {{ref}} wurde storniert, war hier aber nie angekommen.',
    hr: 'Rezervacija {{ref}} je otkazana, ali ovamo nikad nije stigla.',
  },
  enquiryReceived: {
    en: 'Enquiry {{ref}} arrived. It holds no nights: answer it at your provider.',
    de: 'Anfrage {{ref}} ist eingegangen. Sie belegt keine Nächte: Beantworten Sie sie beim Anbieter.',
    hr: 'Stigao je upit {{ref}}. Ne zauzima noći: odgovorite na njega kod pružatelja usluge.',
  },
  stayAdded: {
    en: 'New booking from {{checkIn, date}} to {{checkOut, date}}.',
    de: 'Neue Buchung vom {{checkIn, date}} bis {{checkOut, date}}.',
    hr: 'Nova rezervacija od {{checkIn, date}} do {{checkOut, date}}.',
  },
  stayChanged: {
    en: 'Booking changed, now from {{checkIn, date}} to {{checkOut, date}}.',
    de: 'Buchung geändert, jetzt vom {{checkIn, date}} bis {{checkOut, date}}.',
    hr: 'Rezervacija je promijenjena, sada od {{checkIn, date}} do {{checkOut, date}}.',
  },
  stayCancelled: {
    en: 'Booking from {{checkIn, date}} to {{checkOut, date}} cancelled.',
    de: 'Buchung vom {{checkIn, date}} bis {{checkOut, date}} storniert.',
    hr: 'Otkazana je rezervacija od {{checkIn, date}} do {{checkOut, date}}.',
  },
  staysAdded: {
    en: 'New bookings: {{count}}.',
    de: 'Neue Buchungen: {{count}}.',
    hr: 'Nove rezervacije: {{count}}.',
  },
  staysChanged: {
    en: 'Changed bookings: {{count}}.',
    de: 'Geänderte Buchungen: {{count}}.',
    hr: 'Promijenjene rezervacije: {{count}}.',
  },
  staysCancelled: {
    en: 'Cancelled bookings: {{count}}.',
    de: 'Stornierte Buchungen: {{count}}.',
    hr: 'Otkazane rezervacije: {{count}}.',
  },
};
