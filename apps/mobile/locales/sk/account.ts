export const account = {
  name: 'Meno',
  email: 'E-mail',
  password: 'Heslo',
  passwordHint: 'Aspoň 8 znakov.',
  consent: 'Súhlasím s podmienkami používania',
  readTerms: 'Prečítať si podmienky',
  signIn: {
    title: 'Vitajte späť',
    text: 'Prihláste sa a pokračujte v tréningu.',
    submit: 'Prihlásiť sa',
    forgot: 'Zabudli ste heslo?',
    fromWeb: 'Mám členstvo z webu',
    newHere: 'Ste tu prvýkrát?',
  },
  register: {
    title: 'Nový účet',
    submit: 'Vytvoriť účet',
    referralCode: 'Odporúčací kód (nepovinný)',
  },
  link: {
    resetTitle: 'Obnova hesla',
    resetText: 'Pošleme vám odkaz, cez ktorý si nastavíte nové heslo.',
    webTitle: 'Členstvo z webu',
    webText:
      'Zadajte e-mail, s ktorým ste si členstvo kúpili. Pošleme naň odkaz, cez ktorý si nastavíte heslo a členstvo sa pripojí k vášmu účtu.',
    submit: 'Poslať odkaz',
    sentTitle: 'Pozrite si e-mail',
    sentText:
      'Odkaz sme poslali na {{email}}. Platí 24 hodín. Ak ho nevidíte, pozrite sa aj do nevyžiadanej pošty.',
  },
  newPassword: {
    title: 'Nastavenie hesla',
    text: 'Nastavujete heslo pre {{email}}. Na ostatných zariadeniach vás odhlásime.',
    password: 'Nové heslo',
    submit: 'Uložiť heslo',
    deadTitle: 'Odkaz neplatí',
    askAgain: 'Poslať nový odkaz',
  },
} as const;
