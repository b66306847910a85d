export const invoicesProblems = {
  confirmBeforeInvoice: {
    status: 409,
    kindOf: 'notInvoiceable',
    en: 'Confirm the reservation before invoicing it.',
    de: 'Bestätigen Sie die Reservierung, bevor Sie die Rechnung ausstellen.',
    hr: 'Potvrdite rezervaciju prije izdavanja računa.',
  },
  notInvoiceable: {
    status: 409,
    en: 'A cancelled or no-show reservation cannot be invoiced.',
    de: 'Für eine stornierte oder nicht angetretene Reservierung kann keine Rechnung ausgestellt werden.',
    hr: 'Za otkazanu rezervaciju ili nedolazak ne može se izdati račun.',
  },
  invoicePriceMissing: {
    status: 409,
    en: 'This reservation has no price yet. Enter one before invoicing it.',
    de: 'Diese Reservierung hat noch keinen Preis. Geben Sie ihn vor der Rechnung ein.',
    hr: 'Ova rezervacija još nema cijenu. Upišite je prije izdavanja računa.',
  },
  invoicePartyMissing: {
    status: 409,
    en: 'Enter the number of guests first: the tourist tax depends on it.',
    de: 'Geben Sie zuerst die Zahl der Gäste ein: Die Kurtaxe hängt davon ab.',
    hr: 'Najprije upišite broj gostiju: o njemu ovisi turistička pristojba.',
  },
  sellerMissing: {
    en: 'Enter your business name before issuing an invoice.',
    de: 'Geben Sie Ihren Firmennamen ein, bevor Sie eine Rechnung ausstellen.',
    hr: 'Upišite naziv svojeg poslovanja prije izdavanja računa.',
  },
  buyerMissing: {
    en: 'The reservation names no guest. Enter who the invoice is for.',
    de: 'Die Reservierung nennt keinen Gast. Geben Sie den Rechnungsempfänger ein.',
    hr: 'U rezervaciji nema imena gosta. Upišite na koga glasi račun.',
  },
  buyerUnprintable: {
    kindOf: 'unprintable',
    en: 'An invoice cannot print {{characters}}. Write "{{text}}" in Latin, Greek or Cyrillic letters.',
    de: 'Eine Rechnung kann {{characters}} nicht drucken. Schreiben Sie „{{text}}“ in lateinischer, griechischer oder kyrillischer Schrift.',
    hr: 'Na računu se ne može ispisati {{characters}}. Napišite „{{text}}” latinicom, ćirilicom ili grčkim pismom.',
  },
  sellerUnprintable: {
    kindOf: 'unprintable',
    en: 'An invoice cannot print {{characters}}. Change "{{text}}" in your business or invoice settings.',
    de: 'Eine Rechnung kann {{characters}} nicht drucken. Ändern Sie „{{text}}“ in Ihren Firmen- oder Rechnungseinstellungen.',
    hr: 'Na računu se ne može ispisati {{characters}}. Promijenite „{{text}}” u postavkama poslovanja ili računa.',
  },
  nameUnprintable: {
    kindOf: 'unprintable',
    en: 'An invoice cannot print {{characters}}. Rename "{{text}}" under Properties.',
    de: 'Eine Rechnung kann {{characters}} nicht drucken. Benennen Sie „{{text}}“ unter Unterkünfte um.',
    hr: 'Na računu se ne može ispisati {{characters}}. Preimenujte „{{text}}” u Objektima.',
  },
  invoiceIdTaken: {
    status: 409,
    en: 'Another invoice has this id, and an issued invoice cannot change.',
    de: 'Eine andere Rechnung hat diese ID, und eine ausgestellte Rechnung kann nicht geändert werden.',
    hr: 'Drugi račun ima ovaj ID, a izdani se račun ne može mijenjati.',
  },
  creditNoteIsFinal: {
    status: 409,
    en: 'A credit note cannot be credited or corrected. Issue a new invoice instead.',
    de: 'Eine Stornorechnung kann nicht storniert oder korrigiert werden. Stellen Sie eine neue Rechnung aus.',
    hr: 'Storno računa ne može se stornirati ni ispraviti. Izdajte novi račun.',
  },
};
