export const inputProblems = {
  required: {
    en: 'Fill this in.',
    de: 'Bitte ausfüllen.',
    hr: 'Ispunite ovo polje.',
  },
  invalid: {
    en: 'This value is not valid.',
    de: 'Dieser Wert ist ungültig.',
    hr: 'Ova vrijednost nije ispravna.',
  },
  notAnOption: {
    en: 'Choose one of: {{options}}.',
    de: 'Wählen Sie aus: {{options}}.',
    hr: 'Odaberite jedno od: {{options}}.',
  },
  tooLong: {
    en: 'Use at most {{max}} characters.',
    de: 'Höchstens {{max}} Zeichen.',
    hr: 'Najveći broj znakova je {{max}}.',
  },
  tooShort: {
    en: 'Use at least {{min}} characters.',
    de: 'Mindestens {{min}} Zeichen.',
    hr: 'Najmanji broj znakova je {{min}}.',
  },
  tooMany: {
    en: 'Use at most {{max}} entries.',
    de: 'Höchstens {{max}} Einträge.',
    hr: 'Najveći broj stavki je {{max}}.',
  },
  tooFew: {
    en: 'Choose at least {{min}}.',
    de: 'Wählen Sie mindestens {{min}}.',
    hr: 'Odaberite barem {{min}}.',
  },
  tooHigh: {
    en: 'Enter {{max}} or less.',
    de: 'Geben Sie höchstens {{max}} ein.',
    hr: 'Upišite najviše {{max}}.',
  },
  tooLow: {
    en: 'Enter {{min}} or more.',
    de: 'Geben Sie mindestens {{min}} ein.',
    hr: 'Upišite najmanje {{min}}.',
  },
  notAWholeNumber: {
    en: 'Enter a whole number.',
    de: 'Geben Sie eine ganze Zahl ein.',
    hr: 'Upišite cijeli broj.',
  },
  notAnAmount: {
    en: 'Enter an amount, such as 80 or 80.50.',
    de: 'Geben Sie einen Betrag ein, etwa 80 oder 80,50.',
    hr: 'Upišite iznos, npr. 80 ili 80,50.',
  },
  tooManyDecimals: {
    en: 'Use at most two decimals. Write thousands without a mark, as in 1250.',
    de: 'Höchstens zwei Nachkommastellen. Schreiben Sie Tausender ohne Punkt, etwa 1250.',
    hr: 'Najviše dvije decimale. Tisuće pišite bez točke, npr. 1250.',
  },
  amountIsZero: {
    en: 'Enter an amount other than 0.',
    de: 'Geben Sie einen anderen Betrag als 0 ein.',
    hr: 'Upišite iznos različit od 0.',
  },
  notARate: {
    en: 'Enter a percentage from 0 to 100, with at most three decimals.',
    de: 'Geben Sie einen Prozentsatz von 0 bis 100 mit höchstens drei Nachkommastellen ein.',
    hr: 'Upišite postotak od 0 do 100, s najviše tri decimale.',
  },
  notADate: {
    en: 'Enter a real date, as year-month-day (2027-06-30).',
    de: 'Geben Sie ein gültiges Datum als Jahr-Monat-Tag ein (2027-06-30).',
    hr: 'Upišite postojeći datum kao godina-mjesec-dan (2027-06-30).',
  },
  notADayOfYear: {
    en: 'Enter a day of the year, as month-day (04-30).',
    de: 'Geben Sie einen Tag im Jahr als Monat-Tag ein (04-30).',
    hr: 'Upišite dan u godini kao mjesec-dan (04-30).',
  },
  notATime: {
    en: 'Enter a time, such as 15:00.',
    de: 'Geben Sie eine Uhrzeit ein, etwa 15:00.',
    hr: 'Upišite vrijeme, npr. 15:00.',
  },
  notAnInstant: {
    en: 'Enter a date and time, such as 2027-06-30T14:00:00Z.',
    de: 'Geben Sie Datum und Uhrzeit ein, etwa 2027-06-30T14:00:00Z.',
    hr: 'Upišite datum i vrijeme, npr. 2027-06-30T14:00:00Z.',
  },
  notATimeZone: {
    en: 'Enter a time zone, such as Europe/Zagreb.',
    de: 'Geben Sie eine Zeitzone ein, etwa Europe/Berlin.',
    hr: 'Upišite vremensku zonu, npr. Europe/Zagreb.',
  },
  notAnEmail: {
    en: 'Enter an email address, such as ana@example.com.',
    de: 'Geben Sie eine E-Mail-Adresse ein, etwa anna@example.com.',
    hr: 'Upišite adresu e-pošte, npr. ana@example.com.',
  },
  notAnId: {
    en: 'An id must be a UUID.',
    de: 'Eine ID muss eine UUID sein.',
    hr: 'ID mora biti UUID.',
  },
  notACountry: {
    en: 'Enter a two-letter country code, such as HR.',
    de: 'Geben Sie einen Ländercode aus zwei Buchstaben ein, etwa DE.',
    hr: 'Upišite oznaku države od dva slova, npr. HR.',
  },
  notANationality: {
    en: 'Enter a three-letter country code, such as DEU.',
    de: 'Geben Sie einen Ländercode aus drei Buchstaben ein, etwa DEU.',
    hr: 'Upišite oznaku države od tri slova, npr. HRV.',
  },
  notACurrency: {
    en: 'Enter a three-letter currency code, such as EUR.',
    de: 'Geben Sie einen Währungscode aus drei Buchstaben ein, etwa EUR.',
    hr: 'Upišite oznaku valute od tri slova, npr. EUR.',
  },
  notAPrefix: {
    en: 'Use up to 12 letters, digits or hyphens.',
    de: 'Bis zu 12 Buchstaben, Ziffern oder Bindestriche.',
    hr: 'Do 12 slova, znamenki ili crtica.',
  },
  endsBeforeStart: {
    en: 'The end cannot be before the start.',
    de: 'Das Ende darf nicht vor dem Beginn liegen.',
    hr: 'Kraj ne može biti prije početka.',
  },
  maximumBelowMinimum: {
    en: 'The maximum cannot be below the minimum.',
    de: 'Das Maximum darf nicht unter dem Minimum liegen.',
    hr: 'Najveća vrijednost ne može biti manja od najmanje.',
  },
  notJson: {
    en: 'The request body must be a JSON object.',
    de: 'Die Anfrage muss ein JSON-Objekt sein.',
    hr: 'Zahtjev mora biti JSON objekt.',
  },
  unreadableRequest: {
    en: "The request's address or encoding cannot be read.",
    de: 'Die Adresse oder Kodierung der Anfrage ist nicht lesbar.',
    hr: 'Adresa ili kodiranje zahtjeva nisu čitljivi.',
  },
  bodyTooLarge: {
    status: 413,
    en: 'The request is larger than the limit of {{limit}}.',
    de: 'Die Anfrage überschreitet die Grenze von {{limit}}.',
    hr: 'Zahtjev je veći od ograničenja od {{limit}}.',
  },
  badCursor: {
    en: 'This cursor did not come from this server. Start again without it.',
    de: 'Diese Position stammt nicht von diesem Server. Beginnen Sie ohne sie neu.',
    hr: 'Ova oznaka nije s ovog poslužitelja. Počnite ponovno bez nje.',
  },
};
