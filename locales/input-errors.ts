import { defineMessages } from './message';

export const inputErrors = defineMessages('inputError', {
  required: { en: 'Enter a value.', fr: 'Entrez une valeur.' },
  requiredDate: { en: 'Enter a date.', fr: 'Entrez une date.' },
  tooLong: { en: 'Use at most %{max} characters.', fr: 'Utilisez au plus %{max} caractères.' },
  notANumber: {
    en: 'This isn’t a number. Use digits, like %{example}.',
    fr: 'Ce n’est pas un nombre. Utilisez des chiffres, comme %{example}.',
  },
  misplacedSeparator: {
    en: 'A comma, point or space is out of place. Write it like %{example}.',
    fr: 'Une virgule, un point ou une espace est de trop. Écrivez par exemple %{example}.',
  },
  ambiguousNumber: {
    en: 'This could mean %{grouped} or about %{decimal}. Leave out the separator, or use at most two decimals.',
    fr: 'Cela peut vouloir dire %{grouped} ou environ %{decimal}. Retirez le séparateur ou gardez au plus deux décimales.',
  },
  fractionOfCent: {
    en: 'An amount can have at most two decimals.',
    fr: 'Un montant peut avoir au plus deux décimales.',
  },
  notWholeNumber: { en: 'Enter a whole number.', fr: 'Entrez un nombre entier.' },
  unexpectedPercent: {
    en: 'This field doesn’t take a percentage. Remove the % sign.',
    fr: 'Ce champ n’accepte pas de pourcentage. Retirez le signe %.',
  },
  unexpectedDollars: {
    en: 'This field doesn’t take dollars. Remove the $ sign.',
    fr: 'Ce champ n’accepte pas de montant en dollars. Retirez le signe $.',
  },
  negative: { en: 'This can’t be negative.', fr: 'La valeur ne peut pas être négative.' },
  belowMinimum: { en: 'Enter %{min} or more.', fr: 'Entrez au moins %{min}.' },
  aboveMaximum: { en: 'Enter %{max} or less.', fr: 'Entrez au plus %{max}.' },
  outOfRange: { en: 'Enter a value from %{min} to %{max}.', fr: 'Entrez une valeur de %{min} à %{max}.' },
  percentAboveMaximum: {
    en: 'Enter %{max} or less. For an amount in dollars, choose $.',
    fr: 'Entrez au plus %{max}. Pour un montant en dollars, choisissez $.',
  },
  notADate: {
    en: 'Write the date like 2026-03-15 or March 15, 2026.',
    fr: 'Écrivez la date comme 2026-03-15 ou 15 mars 2026.',
  },
  nonexistentDate: { en: 'That day isn’t on the calendar.', fr: 'Ce jour n’existe pas au calendrier.' },
  ambiguousDate: {
    en: 'This could be %{monthFirst} or %{dayFirst}. Start with the year, or spell the month.',
    fr: 'Il peut s’agir du %{dayFirst} ou du %{monthFirst}. Commencez par l’année ou écrivez le mois en lettres.',
  },
  dateOutOfRange: {
    en: '%{date} isn’t covered. Enter a date from %{min} to %{max}.',
    fr: 'Le %{date} n’est pas pris en charge. Entrez une date du %{min} au %{max}.',
  },
  unknownChoice: { en: 'Choose one of the options.', fr: 'Choisissez l’une des options.' },
  tooFewRows: {
    en: { one: 'Add at least one row.', other: 'Add at least %{count} rows.' },
    fr: { one: 'Ajoutez au moins une ligne.', other: 'Ajoutez au moins %{count} lignes.' },
  },
  tooManyRows: { en: 'A list holds at most %{max} rows.', fr: 'Une liste compte au plus %{max} lignes.' },
  resultTooLarge: {
    en: 'The result is too large to work out to the cent. Try smaller figures.',
    fr: 'Le résultat est trop grand pour être calculé au cent près. Essayez de plus petits nombres.',
  },
});
