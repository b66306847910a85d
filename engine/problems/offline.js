export const offlineProblems = {
  needsConnection: {
    status: 503,
    en: 'Needs connection',
    de: 'Verbindung erforderlich',
    hr: 'Potrebna je veza',
  },
  timedOut: {
    kindOf: 'needsConnection',
    status: 503,
    en: 'The server did not answer in time. Check the connection and try again.',
    de: 'Der Server hat nicht rechtzeitig geantwortet. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    hr: 'Poslužitelj nije odgovorio na vrijeme. Provjerite vezu i pokušajte ponovno.',
  },
  notAServerAddress: {
    en: 'Enter an address such as rentals.example.com or 192.168.1.20:4000.',
    de: 'Geben Sie eine Adresse wie rentals.example.com oder 192.168.1.20:4000 ein.',
    hr: 'Upišite adresu poput rentals.example.com ili 192.168.1.20:4000.',
  },
  storageFull: {
    en: 'This device cannot store the change. Free some space or connect, then save again.',
    de: 'Dieses Gerät kann die Änderung nicht speichern. Schaffen Sie Platz oder gehen Sie online und speichern Sie erneut.',
    hr: 'Uređaj ne može pohraniti promjenu. Oslobodite prostor ili se povežite pa ponovno spremite.',
  },
  changeDamaged: {
    en: 'It was damaged on this device before it could be sent. Check your latest entries.',
    de: 'Sie wurde auf diesem Gerät beschädigt, bevor sie gesendet werden konnte. Prüfen Sie Ihre letzten Eingaben.',
    hr: 'Oštećena je na ovom uređaju prije slanja. Provjerite svoje posljednje unose.',
  },
  tooManyChanges: {
    status: 413,
    en: 'At most {{max}} changes can be sent at once.',
    de: 'Es können höchstens {{max}} Änderungen auf einmal gesendet werden.',
    hr: 'Odjednom se može poslati najviše {{max}} promjena.',
  },
  priceDoesNotFit: {
    en: 'The price that came with this change is not for these nights.',
    de: 'Der mit dieser Änderung gesendete Preis gilt nicht für diese Nächte.',
    hr: 'Cijena poslana uz ovu promjenu ne odnosi se na ove noći.',
  },
  stayWasClosed: {
    en: 'This stay was confirmed or checked in offline, but had been cancelled or marked a no-show. Rebook it if the guest is staying.',
    de: 'Dieser Aufenthalt wurde offline bestätigt oder eingecheckt, war aber storniert oder als nicht angetreten markiert. Buchen Sie ihn neu, wenn der Gast bleibt.',
    hr: 'Ovaj je boravak potvrđen ili prijavljen bez veze, a već je bio otkazan ili označen kao nedolazak. Rezervirajte ga ponovno ako gost ostaje.',
  },
  cancelledTooLate: {
    en: 'This stay was cancelled or marked a no-show offline, but the guest had checked in. It still stands.',
    de: 'Dieser Aufenthalt wurde offline storniert oder als nicht angetreten markiert, der Gast hatte aber eingecheckt. Er bleibt bestehen.',
    hr: 'Ovaj je boravak otkazan ili označen kao nedolazak bez veze, a gost je već bio prijavljen. Boravak i dalje vrijedi.',
  },
};
