export const accountProblems = {
  badCredentials: {
    status: 401,
    en: 'The email or the password is wrong.',
    de: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
    hr: 'E-adresa ili lozinka nije točna.',
  },
  badCode: {
    status: 401,
    en: 'This code is wrong, used or too old.',
    de: 'Dieser Code ist falsch, bereits verwendet oder zu alt.',
    hr: 'Ovaj je kod netočan, već iskorišten ili prestar.',
  },
  challengeExpired: {
    status: 401,
    en: 'This sign-in took too long. Go back and start again.',
    de: 'Diese Anmeldung hat zu lange gedauert. Gehen Sie zurück und beginnen Sie von vorn.',
    hr: 'Ova je prijava predugo trajala. Vratite se i počnite ispočetka.',
  },
  signInEnded: {
    status: 401,
    en: 'This device was signed out from Settings.',
    de: 'Dieses Gerät wurde in den Einstellungen abgemeldet.',
    hr: 'Ovaj je uređaj odjavljen u Postavkama.',
  },
  // A signed-in owner's slip is a 400, since a 401 would sign the device out.
  wrongPassword: {
    en: 'This is not your password.',
    de: 'Das ist nicht Ihr Passwort.',
    hr: 'Ovo nije vaša lozinka.',
  },
  wrongCode: {
    en: 'This code is wrong or used. Enter the one that the app shows next.',
    de: 'Dieser Code ist falsch oder bereits verwendet. Geben Sie den nächsten aus der App ein.',
    hr: 'Ovaj je kod netočan ili već iskorišten. Unesite sljedeći koji aplikacija prikaže.',
  },
  signInLocked: {
    status: 423,
    en: 'Too many wrong attempts. Sign-in is locked until {{lockedUntil, instant}}.',
    de: 'Zu viele Fehlversuche. Die Anmeldung ist bis {{lockedUntil, instant}} gesperrt.',
    hr: 'Previše neuspjelih pokušaja. Prijava je zaključana do {{lockedUntil, instant}}.',
  },
  tooManyRequests: {
    status: 429,
    en: 'The limit is {{limit}} tries in {{minutes}} minutes. Try again later.',
    de: 'Erlaubt sind {{limit}} Versuche in {{minutes}} Minuten. Versuchen Sie es später erneut.',
    hr: 'Dopušteno je {{limit}} pokušaja u {{minutes}} minuta. Pokušajte ponovno kasnije.',
  },
  emailTaken: {
    status: 409,
    en: 'This email already has an account. Sign in instead.',
    de: 'Für diese E-Mail-Adresse gibt es bereits ein Konto. Melden Sie sich an.',
    hr: 'Za ovu e-adresu već postoji račun. Prijavite se.',
  },
  signUpClosed: {
    status: 403,
    en: 'This server takes no new accounts. Its operator can allow them with SIGNUP=open.',
    de: 'Dieser Server nimmt keine neuen Konten an. Der Betreiber kann sie mit SIGNUP=open erlauben.',
    hr: 'Ovaj poslužitelj ne prima nove račune. Administrator ih može dopustiti postavkom SIGNUP=open.',
  },
  twoStepChanged: {
    status: 409,
    en: 'Two-step verification was changed meanwhile. Open Security again.',
    de: 'Die Bestätigung in zwei Schritten wurde inzwischen geändert. Öffnen Sie „Sicherheit“ erneut.',
    hr: 'Potvrda u dva koraka u međuvremenu je promijenjena. Ponovno otvorite Sigurnost.',
  },
};
