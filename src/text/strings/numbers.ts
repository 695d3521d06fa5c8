import { phrase } from '../phrase';

export const numberText = {
  notANumber: phrase(
    'Type one number, such as 12{mark}5 or 1/3.',
    'Escribe un solo número, como 12{mark}5 o 1/3.',
    'Gib eine einzelne Zahl ein, etwa 12{mark}5 oder 1/3.',
  ),
  ambiguous: phrase(
    'This can be read two ways. Which do you mean?',
    'Se puede leer de dos formas. ¿Cuál quieres decir?',
    'Das ist mehrdeutig. Was meinst du?',
  ),
  dividesByZero: phrase('Cannot divide by 0.', 'No se puede dividir entre 0.', 'Durch 0 kann man nicht teilen.'),
  noPercent: phrase(
    'This field takes an amount, not a percentage.',
    'Este campo admite una cantidad, no un porcentaje.',
    'Dieses Feld erwartet einen Betrag, keine Prozentangabe.',
  ),
  missingPercent: phrase(
    'That would mean {meaning} %. Type {percent}% or {share}.',
    'Eso significaría {meaning} %. Escribe {percent}% o {share}.',
    'Das wären {meaning} %. Gib {percent}% oder {share} ein.',
  ),
  tooLarge: phrase(
    'Too large: the limit is 10¹².',
    'Demasiado grande: el límite es 10¹².',
    'Zu groß: Die Grenze liegt bei 10¹².',
  ),
  tooSmall: phrase(
    'Too close to 0: the limit is 10⁻⁹.',
    'Demasiado cerca de 0: el límite es 10⁻⁹.',
    'Zu nah an 0: Die Grenze liegt bei 10⁻⁹.',
  ),
  tooLong: phrase(
    'Too long: the limit is 32 characters.',
    'Demasiado largo: el límite es de 32 caracteres.',
    'Zu lang: Erlaubt sind 32 Zeichen.',
  ),
};
