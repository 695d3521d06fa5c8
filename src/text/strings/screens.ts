import { phrase } from '../phrase';

export const formText = {
  solve: phrase('Solve', 'Resolver', 'Lösen'),
  clear: phrase('Clear', 'Borrar', 'Leeren'),
  example: phrase('Try an example', 'Probar un ejemplo', 'Beispiel ausprobieren'),
  classics: phrase('Classic games', 'Juegos clásicos', 'Klassische Spiele'),
  cleared: phrase('Form cleared', 'Formulario borrado', 'Formular geleert'),
  exampleLoaded: phrase('Example filled in', 'Ejemplo cargado', 'Beispiel eingetragen'),
  optional: phrase('optional', 'opcional', 'freiwillig'),
  next: phrase('Next', 'Siguiente', 'Weiter'),
  done: phrase('Done', 'Listo', 'Fertig'),
  minusKey: phrase('Change the sign', 'Cambiar el signo', 'Vorzeichen wechseln'),
  slashKey: phrase('Fraction bar', 'Barra de fracción', 'Bruchstrich'),
  percentKey: phrase('Percent', 'Por ciento', 'Prozent'),
  rows: phrase('Rows (player\u00a01)', 'Filas (jugador\u00a01)', 'Zeilen (Spieler\u00a01)'),
  columns: phrase('Columns (player\u00a02)', 'Columnas (jugador\u00a02)', 'Spalten (Spieler\u00a02)'),
  constantSum: phrase('Zero-sum or constant-sum', 'Suma cero o constante', 'Null- oder Konstantsumme'),
  sum: phrase('Both payoffs add up to', 'Los dos pagos suman', 'Summe beider Auszahlungen'),
  strategyName: phrase(
    'Name of strategy {number} of player {player}',
    'Nombre de la estrategia {number} del jugador {player}',
    'Name der Strategie {number} von Spieler {player}',
  ),
  payoffOf: phrase(
    'Player {player}, row {row}, column {column}',
    'Jugador {player}, fila {row}, columna {column}',
    'Spieler {player}, Zeile {row}, Spalte {column}',
  ),
  nameTooLong: phrase(
    'A name can have up to {limit} characters.',
    'Un nombre puede tener hasta {limit} caracteres.',
    'Ein Name darf höchstens {limit} Zeichen haben.',
  ),
  cellOrder: phrase(
    'In each cell, player 1’s payoff is above player 2’s. Tap a name to change it.',
    'En cada celda, el pago del jugador 1 va sobre el del jugador 2. Toca un nombre para cambiarlo.',
    'In jeder Zelle steht die Auszahlung von Spieler 1 über der von Spieler 2. Tippe auf einen Namen, um ihn zu ändern.',
  ),
};

export const resultText = {
  results: phrase('Results', 'Resultados', 'Ergebnisse'),
  inputs: phrase('Inputs', 'Datos', 'Eingaben'),
  steps: phrase('Steps', 'Pasos', 'Rechenweg'),
  editInputs: phrase('Edit inputs', 'Editar datos', 'Bearbeiten'),
  copyResults: phrase('Copy results', 'Copiar', 'Kopieren'),
  copied: phrase('Results copied', 'Resultados copiados', 'Ergebnisse kopiert'),
  couldNotCopy: phrase('Could not copy', 'No se pudo copiar', 'Kopieren fehlgeschlagen'),
  inputsKept: phrase('Your inputs are kept', 'Tus datos se conservan', 'Deine Eingaben bleiben erhalten'),
  whatIf: phrase('What if', 'Y si…', 'Was wäre, wenn'),
  inputToMove: phrase('Input to change', 'Dato que cambiar', 'Eingabe zum Ändern'),
  reset: phrase('Reset', 'Restablecer', 'Zurücksetzen'),
  was: phrase('{symbol} was {value}', '{symbol} era {value}', '{symbol} war {value}'),
  matrix: phrase('Payoff matrix', 'Matriz de pagos', 'Auszahlungsmatrix'),
  matrixKey: phrase(
    'Player 1 picks the row and has the upper payoff. Best responses are underlined.',
    'El jugador 1 elige la fila y tiene el pago de arriba. Las mejores respuestas están subrayadas.',
    'Spieler 1 wählt die Zeile und erhält die obere Auszahlung. Beste Antworten sind unterstrichen.',
  ),
  nash: phrase('Nash', 'Nash', 'Nash'),
  bestResponse: phrase('best response', 'mejor respuesta', 'beste Antwort'),
  outInRound: phrase('out in round {round}', 'sale en la ronda {round}', 'entfällt in Runde {round}'),
};

export const statusText = {
  ok: phrase('Note', 'Nota', 'Hinweis'),
  corner: phrase('Corner solution', 'Solución de esquina', 'Randlösung'),
  no_solution: phrase('No solution', 'Sin solución', 'Keine Lösung'),
  invalid: phrase('Cannot be solved', 'No se puede resolver', 'Nicht lösbar'),
};

export const savingText = {
  save: phrase('Save', 'Guardar', 'Speichern'),
  cancel: phrase('Cancel', 'Cancelar', 'Abbrechen'),
  saveProblem: phrase('Save this problem', 'Guardar este problema', 'Aufgabe speichern'),
  updateOrCopy: phrase(
    'Update the saved problem, or keep it and save a copy.',
    'Actualiza el problema guardado, o consérvalo y guarda una copia.',
    'Aktualisiere die gespeicherte Aufgabe, oder behalte sie und speichere eine Kopie.',
  ),
  update: phrase('Update', 'Actualizar', 'Aktualisieren'),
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

export const savedText = {
  heading: phrase('Saved problems', 'Problemas guardados', 'Gespeicherte Aufgaben'),
  one: phrase('1 problem', '1 problema', '1 Aufgabe'),
  many: phrase('{count} problems', '{count} problemas', '{count} Aufgaben'),
  gestures: phrase(
    'Hold to reorder, swipe for more.',
    'Mantén pulsado para ordenar; desliza para más.',
    'Halten zum Sortieren, wischen für mehr.',
  ),
  emptyTitle: phrase('No saved problems yet.', 'Aún no hay problemas guardados.', 'Noch keine gespeicherten Aufgaben.'),
  emptyAdvice: phrase('Solve one and tap Save.', 'Resuelve uno y toca Guardar.', 'Löse eine und tippe auf Speichern.'),
  goSolve: phrase('Solve a problem', 'Resolver un problema', 'Aufgabe lösen'),
  search: phrase('Search saved problems', 'Buscar en guardados', 'Aufgaben durchsuchen'),
  cannotOpen: phrase(
    'Cannot open, inputs invalid',
    'No se puede abrir: datos no válidos',
    'Nicht zu öffnen, Eingaben ungültig',
  ),
  untitled: phrase('Untitled', 'Sin título', 'Ohne Titel'),
  actionsFor: phrase('Actions for {title}', 'Acciones para {title}', 'Aktionen für {title}'),
  rename: phrase('Rename', 'Cambiar el nombre', 'Umbenennen'),
  duplicate: phrase('Duplicate', 'Duplicar', 'Duplizieren'),
  delete: phrase('Delete', 'Eliminar', 'Löschen'),
  moveUp: phrase('Move up', 'Subir', 'Nach oben'),
  moveDown: phrase('Move down', 'Bajar', 'Nach unten'),
  moveToTop: phrase('Move to the top', 'Mover al principio', 'An den Anfang'),
  unwritten: phrase(
    'Some changes are not stored yet, and are lost if the app closes.',
    'Algunos cambios aún no están guardados y se perderán si se cierra la app.',
    'Einige Änderungen sind noch nicht gespeichert und gehen beim Schließen der App verloren.',
  ),
};

export const settingsText = {
  display: phrase('Display', 'Presentación', 'Anzeige'),
  decimals: phrase('Decimal places', 'Decimales', 'Nachkommastellen'),
  fewerDecimals: phrase('Fewer decimal places', 'Menos decimales', 'Weniger Nachkommastellen'),
  moreDecimals: phrase('More decimal places', 'Más decimales', 'Mehr Nachkommastellen'),
  sample: phrase('200/3 shows as {value}', '200/3 se muestra como {value}', '200/3 erscheint als {value}'),
  showChart: phrase('Show charts', 'Mostrar gráficos', 'Grafiken anzeigen'),
  language: phrase('Language', 'Idioma', 'Sprache'),
  data: phrase('Your data', 'Tus datos', 'Deine Daten'),
  deleteAll: phrase(
    'Delete all saved problems',
    'Eliminar todos los problemas guardados',
    'Alle gespeicherten Aufgaben löschen',
  ),
  deleteAllWarning: phrase(
    'This cannot be undone. Your settings stay.',
    'No se puede deshacer. Tus ajustes se conservan.',
    'Das lässt sich nicht rückgängig machen. Deine Einstellungen bleiben.',
  ),
  confirmDeleteAll: phrase('Delete all', 'Eliminar todo', 'Alle löschen'),
  privacy: phrase('Privacy', 'Privacidad', 'Datenschutz'),
  privacyStatement: phrase(
    'This app collects no data. It has no account, no analytics and no ads, and asks for no permissions. Your problems and settings stay on this device.',
    'Esta app no recopila datos. No tiene cuentas, analíticas ni anuncios, y no pide permisos. Tus problemas y ajustes se quedan en este dispositivo.',
    'Diese App sammelt keine Daten. Sie hat kein Konto, keine Analyse und keine Werbung und verlangt keine Berechtigungen. Deine Aufgaben und Einstellungen bleiben auf diesem Gerät.',
  ),
  about: phrase('About', 'Acerca de', 'Über die App'),
  version: phrase('Version {version}', 'Versión {version}', 'Version {version}'),
  aboutText: phrase(
    'Solves microeconomics problems offline, with the steps and the figure.',
    'Resuelve problemas de microeconomía sin conexión, con los pasos y el gráfico.',
    'Löst Aufgaben der Mikroökonomie offline, mit Rechenweg und Grafik.',
  ),
};
