import { phrase } from '../phrase';

export const savingText = {
  save: phrase('Save', 'Guardar', 'Speichern'),
  cancel: phrase('Cancel', 'Cancelar', 'Abbrechen'),
  saveProblem: phrase('Save this problem', 'Guardar este problema', 'Aufgabe speichern'),
  updateOrCopy: phrase(
    'Update the saved problem, or keep it and save a copy.',
    'Actualiza el problema guardado, o consérvalo y guarda una copia.',
    'Aktualisiere die gespeicherte Aufgabe, oder behalte sie und speichere eine Kopie.',
  ),
  changedElsewhere: phrase(
    '“{title}” has changed since you opened it. That version stays, and yours is saved beside it.',
    '«{title}» ha cambiado desde que lo abriste. Esa versión se conserva y la tuya se guarda aparte.',
    '„{title}“ wurde seit dem Öffnen geändert. Jene Fassung bleibt, deine wird daneben gespeichert.',
  ),
  update: phrase('Update “{title}”', 'Actualizar «{title}»', '„{title}“ aktualisieren'),
  copy: phrase('copy', 'copia', 'Kopie'),
  saveCopy: phrase('Save a copy', 'Guardar una copia', 'Kopie speichern'),
  title: phrase('Title', 'Título', 'Titel'),
  blankTitle: phrase('Type a title.', 'Escribe un título.', 'Gib einen Titel ein.'),
  longTitle: phrase(
    'A title can have up to {limit} characters.',
    'Un título puede tener hasta {limit} caracteres.',
    'Ein Titel darf höchstens {limit} Zeichen haben.',
  ),
  saved: phrase('Saved', 'Guardado', 'Gespeichert'),
  updated: phrase('Updated', 'Actualizado', 'Aktualisiert'),
  copiedInstead: phrase(
    'Saved as a copy, because the problem had just changed in another tab',
    'Guardado como copia, porque el problema acababa de cambiar en otra pestaña',
    'Als Kopie gespeichert, weil die Aufgabe gerade in einem anderen Tab geändert wurde',
  ),
  gone: phrase(
    'That problem is no longer saved.',
    'Ese problema ya no está guardado.',
    'Diese Aufgabe ist nicht mehr gespeichert.',
  ),
  renamed: phrase('Renamed', 'Nombre cambiado', 'Umbenannt'),
  duplicated: phrase(
    'Duplicated, at the top of the list',
    'Duplicado al principio de la lista',
    'Dupliziert, oben in der Liste',
  ),
  moved: phrase('Moved', 'Movido', 'Verschoben'),
  deletedOne: phrase('Problem deleted', 'Problema eliminado', 'Aufgabe gelöscht'),
  deletedMany: phrase('{count} problems deleted', '{count} problemas eliminados', '{count} Aufgaben gelöscht'),
  deletedAll: phrase(
    'All saved problems deleted',
    'Se eliminaron todos los problemas guardados',
    'Alle gespeicherten Aufgaben gelöscht',
  ),
  unreadable: phrase(
    'Could not read the saved problems.',
    'No se pudieron leer los problemas guardados.',
    'Die gespeicherten Aufgaben waren nicht lesbar.',
  ),
  full: phrase(
    'Could not save: storage is full. Delete some saved problems, then save again.',
    'No se pudo guardar: el almacenamiento está lleno. Elimina algunos problemas y vuelve a guardar.',
    'Speichern fehlgeschlagen: Der Speicher ist voll. Lösche einige Aufgaben und speichere erneut.',
  ),
};

export const recoveryText = {
  unreadable: phrase('Saved problems not read', 'Problemas guardados sin leer', 'Aufgaben nicht gelesen'),
  unreadableAdvice: phrase(
    'The device did not hand over your saved problems. Nothing is overwritten until it does.',
    'El dispositivo no entregó tus problemas guardados. No se sobrescribe nada hasta que lo haga.',
    'Das Gerät hat deine gespeicherten Aufgaben nicht geliefert. Bis dahin wird nichts überschrieben.',
  ),
  damaged: phrase('Saved problems were damaged', 'Se dañaron los problemas guardados', 'Aufgaben wurden beschädigt'),
  damagedAdvice: phrase(
    'Recover brings back each missing problem that is still whole.',
    'Puedes recuperar los problemas que faltan y siguen completos.',
    'Fehlende Aufgaben, die noch vollständig sind, lassen sich retten.',
  ),
  recover: phrase('Recover', 'Recuperar', 'Retten'),
  discard: phrase('Discard', 'Descartar', 'Verwerfen'),
  discardTitle: phrase('Discard the damaged data', 'Descartar los datos dañados', 'Beschädigte Daten verwerfen'),
  discardWarning: phrase(
    'The problems in it can never be recovered. Those in your list stay.',
    'Sus problemas ya no se podrán recuperar. Los de tu lista se conservan.',
    'Die Aufgaben darin sind dann nicht mehr zu retten. Die in deiner Liste bleiben.',
  ),
  discarded: phrase('Damaged data discarded', 'Datos dañados descartados', 'Beschädigte Daten verworfen'),
  recovered: phrase('Problems recovered: {count}', 'Problemas recuperados: {count}', 'Gerettete Aufgaben: {count}'),
  noneMissing: phrase(
    'No whole problem was missing',
    'No faltaba ningún problema completo',
    'Keine vollständige Aufgabe hat gefehlt',
  ),
  noneWhole: phrase(
    'No problem was still whole',
    'No quedaba ningún problema completo',
    'Keine Aufgabe war noch vollständig',
  ),
};

export const transferText = {
  advice: phrase(
    'Your problems are only on this device. Copy them into a note to keep a backup or to move them.',
    'Tus problemas solo están en este dispositivo. Cópialos en una nota para tener un respaldo o trasladarlos.',
    'Deine Aufgaben liegen nur auf diesem Gerät. Kopiere sie zur Sicherung oder zum Umzug in eine Notiz.',
  ),
  copyAll: phrase('Copy all problems', 'Copiar todos los problemas', 'Alle Aufgaben kopieren'),
  copied: phrase('Problems copied: {count}', 'Problemas copiados: {count}', 'Kopierte Aufgaben: {count}'),
  paste: phrase('Paste problems', 'Pegar problemas', 'Aufgaben einfügen'),
  pasteAdvice: phrase(
    'Paste the text from “Copy all problems”. Nothing is replaced.',
    'Pega el texto de «Copiar todos los problemas». No se reemplaza nada.',
    'Füge den Text aus „Alle Aufgaben kopieren“ ein. Nichts wird ersetzt.',
  ),
  pasteHere: phrase('Paste here', 'Pega aquí', 'Hier einfügen'),
  found: phrase('Problems found: {count}', 'Problemas encontrados: {count}', 'Gefundene Aufgaben: {count}'),
  add: phrase('Add to my problems', 'Añadir a mis problemas', 'Zu meinen Aufgaben hinzufügen'),
  pasted: phrase(
    'Added: {added}. Already here: {skipped}.',
    'Añadidos: {added}. Ya estaban: {skipped}.',
    'Hinzugefügt: {added}. Schon vorhanden: {skipped}.',
  ),
  tooLong: phrase(
    'Too long: the limit is a million characters.',
    'Demasiado largo: el límite es un millón de caracteres.',
    'Zu lang: Erlaubt ist eine Million Zeichen.',
  ),
  noProblems: phrase(
    'This text has no saved problems that can be opened.',
    'Este texto no contiene problemas guardados que se puedan abrir.',
    'Dieser Text enthält keine gespeicherten Aufgaben, die sich öffnen lassen.',
  ),
  incomplete: phrase(
    'This text is cut off or changed. Only its whole problems can be added.',
    'Este texto está cortado o alterado. Solo se pueden añadir sus problemas completos.',
    'Dieser Text ist abgeschnitten oder verändert. Nur vollständige Aufgaben lassen sich hinzufügen.',
  ),
  someInvalid: phrase(
    'Some of these problems cannot be opened, and are left out.',
    'Algunos de estos problemas no se pueden abrir y se omiten.',
    'Einige dieser Aufgaben lassen sich nicht öffnen und werden ausgelassen.',
  ),
};
