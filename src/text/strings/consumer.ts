import { phrase } from '../phrase';

export const consumerLabels = {
  x: phrase('Quantity of x', 'Cantidad de x', 'Menge von x'),
  y: phrase('Quantity of y', 'Cantidad de y', 'Menge von y'),
  utility: phrase('Utility', 'Utilidad', 'Nutzen'),
  newX: phrase('New quantity of x', 'Nueva cantidad de x', 'Neue Menge von x'),
  newY: phrase('New quantity of y', 'Nueva cantidad de y', 'Neue Menge von y'),
  newUtility: phrase('New utility', 'Nueva utilidad', 'Neuer Nutzen'),
  substitutionEffect: phrase(
    'Substitution effect (Hicks)',
    'Efecto sustitución (Hicks)',
    'Substitutionseffekt (Hicks)',
  ),
  incomeEffect: phrase('Income effect (Hicks)', 'Efecto renta (Hicks)', 'Einkommenseffekt (Hicks)'),
  slutskySubstitutionEffect: phrase(
    'Substitution effect (Slutsky)',
    'Efecto sustitución (Slutsky)',
    'Substitutionseffekt (Slutsky)',
  ),
  slutskyIncomeEffect: phrase('Income effect (Slutsky)', 'Efecto renta (Slutsky)', 'Einkommenseffekt (Slutsky)'),
  hicksIncome: phrase('Income for the old utility', 'Renta para la utilidad inicial', 'Einkommen für den alten Nutzen'),
  slutskyIncome: phrase('Income for the old bundle', 'Renta para la cesta inicial', 'Einkommen für das alte Bündel'),
  compensatingVariation: phrase('Compensating variation', 'Variación compensatoria', 'Kompensatorische Variation'),
  equivalentVariation: phrase('Equivalent variation', 'Variación equivalente', 'Äquivalente Variation'),
};

export const consumerSymbols = {
  substitutionRate: phrase('MRS', 'RMS', 'GRS'),
  substitutionEffect: phrase('SE', 'ES', 'SE'),
  incomeEffect: phrase('IE', 'ER', 'EE'),
  compensatingVariation: phrase('CV', 'VC', 'KV'),
  equivalentVariation: phrase('EV', 'VE', 'ÄV'),
  presentValue: phrase('PV', 'VA', 'BW'),
  futureValue: phrase('FV', 'VF', 'EW'),
};

export const consumerText = {
  exponentX: phrase('Exponent of x', 'Exponente de x', 'Exponent von x'),
  exponentY: phrase('Exponent of y', 'Exponente de y', 'Exponent von y'),
  weightX: phrase('Coefficient of x', 'Coeficiente de x', 'Koeffizient von x'),
  weightY: phrase('Coefficient of y', 'Coeficiente de y', 'Koeffizient von y'),
  income: phrase('Income', 'Renta', 'Einkommen'),
  priceX: phrase('Price of x', 'Precio de x', 'Preis von x'),
  priceY: phrase('Price of y', 'Precio de y', 'Preis von y'),
  newPriceX: phrase('New price of x', 'Nuevo precio de x', 'Neuer Preis von x'),
  newPriceY: phrase('New price of y', 'Nuevo precio de y', 'Neuer Preis von y'),
  utilityForm: phrase('Utility is written as', 'La utilidad viene como', 'Form der Nutzenfunktion'),
  priceChange: phrase('Price change', 'Cambio de precio', 'Preisänderung'),
  noChange: phrase('None', 'Ninguno', 'Keine'),
  budget: phrase('Budget', 'Presupuesto', 'Budget'),
  newBudget: phrase('New', 'Nueva', 'Neu'),
  compensated: phrase('Compensated', 'Compensada', 'Kompensiert'),
  goodX: phrase('Good x', 'Bien x', 'Gut x'),
  goodY: phrase('Good y', 'Bien y', 'Gut y'),

  stateBudget: phrase('The whole income is spent.', 'Se gasta toda la renta.', 'Das ganze Einkommen wird ausgegeben.'),
  tangency: phrase(
    'At the best bundle the indifference curve touches the budget line, so each good takes a fixed share of income.',
    'En la cesta óptima la curva de indiferencia es tangente a la recta presupuestaria: cada bien recibe una parte fija de la renta.',
    'Im Optimum berührt die Indifferenzkurve die Budgetgerade, auf jedes Gut entfällt also ein fester Anteil des Einkommens.',
  ),
  compareValue: phrase(
    'Compare the utility that a unit of money buys in each good, and buy only the better one.',
    'Comparamos la utilidad que da una unidad monetaria en cada bien y se compra solo el mejor.',
    'Wir vergleichen den Nutzen je Geldeinheit beider Güter. Gekauft wird nur das bessere.',
  ),
  atKink: phrase(
    'Extra units of one good add nothing, so the best bundle is the corner of the L on the budget line.',
    'Las unidades extra de un solo bien no aportan nada: la cesta óptima es el vértice de la L sobre la recta presupuestaria.',
    'Mehr von nur einem Gut bringt nichts, das Optimum ist also die Ecke des L auf der Budgetgerade.',
  ),
  onlyOneGood: phrase(
    'Only {good} is bought, because it gives more utility for each unit of money.',
    'Solo se compra {good}, porque da más utilidad por unidad monetaria.',
    'Nur {good} wird gekauft, weil es mehr Nutzen je Geldeinheit stiftet.',
  ),
  everyBundleBest: phrase(
    'Both goods give the same utility for the money, so every bundle on the budget line is best. The values spend half of the income on each.',
    'Ambos bienes dan la misma utilidad por unidad monetaria: toda cesta de la recta presupuestaria es óptima. Los valores gastan la mitad de la renta en cada uno.',
    'Beide Güter stiften denselben Nutzen je Geldeinheit, jedes Bündel auf der Budgetgerade ist optimal. Die Werte geben für jedes die Hälfte des Einkommens aus.',
  ),
  newTie: phrase(
    'At the new price every bundle on the line is best. The new and compensated bundles spend half on each good.',
    'Con el nuevo precio toda cesta de la recta es óptima. La cesta nueva y las compensadas gastan la mitad en cada bien.',
    'Beim neuen Preis ist jedes Bündel auf der Geraden optimal. Das neue und die kompensierten Bündel geben je die Hälfte aus.',
  ),
  evaluate: phrase(
    'Put the bundle into the utility function.',
    'Sustituimos la cesta en la función de utilidad.',
    'Wir setzen das Bündel in die Nutzenfunktion ein.',
  ),
  chooseAgain: phrase(
    'Choose again at the new price.',
    'Elegimos de nuevo con el nuevo precio.',
    'Wir bestimmen das Optimum zum neuen Preis.',
  ),
  hicks: phrase(
    'Hicks: find the income that reaches the old utility at the new price, and what it buys.',
    'Hicks: buscamos la renta que alcanza la utilidad inicial con el nuevo precio, y lo que compra.',
    'Hicks: Wir suchen das Einkommen, das zum neuen Preis den alten Nutzen erreicht, und das Bündel dazu.',
  ),
  slutsky: phrase(
    'Slutsky: find the income that pays for the old bundle at the new price, and what it buys.',
    'Slutsky: buscamos la renta que paga la cesta inicial con el nuevo precio, y lo que compra.',
    'Slutsky: Wir suchen das Einkommen, das zum neuen Preis das alte Bündel bezahlt, und das Bündel dazu.',
  ),
  effects: phrase(
    'The move to that bundle is the substitution effect. The rest is the income effect.',
    'El paso a esa cesta es el efecto sustitución. El resto es el efecto renta.',
    'Der Schritt zu diesem Bündel ist der Substitutionseffekt, der Rest der Einkommenseffekt.',
  ),
  variations: phrase(
    'The compensating variation restores the old utility at the new price. The equivalent variation gives the new utility at the old price.',
    'La variación compensatoria recupera la utilidad inicial con el nuevo precio. La equivalente da la nueva utilidad con el precio inicial.',
    'Die kompensatorische Variation stellt den alten Nutzen zum neuen Preis her. Die äquivalente ergibt den neuen Nutzen zum alten Preis.',
  ),
  describeChoice: phrase(
    'A budget line and the indifference curve through the best bundle, {bundle}.',
    'Una recta presupuestaria y la curva de indiferencia que pasa por la cesta óptima, {bundle}.',
    'Eine Budgetgerade und die Indifferenzkurve durch das optimale Bündel {bundle}.',
  ),
  describeChange: phrase(
    'After the price change the bundle is {bundle}.',
    'Tras el cambio de precio la cesta es {bundle}.',
    'Nach der Preisänderung ist das Bündel {bundle}.',
  ),
  changeCaption: phrase(
    'A is the first bundle, B the compensated one (Hicks) and C the new one. SE is the substitution effect and IE the income effect.',
    'A es la cesta inicial, B la compensada (Hicks) y C la nueva. ES es el efecto sustitución y ER el efecto renta.',
    'A ist das alte Bündel, B das kompensierte (Hicks), C das neue. SE ist der Substitutionseffekt, EE der Einkommenseffekt.',
  ),
};

export const exchangeText = {
  exponent: phrase(
    '{agent}’s exponent of {good}',
    'Exponente de {good} para {agent}',
    'Exponent von {good} für {agent}',
  ),
  endowed: phrase(
    '{agent}’s endowment of {good}',
    'Dotación de {good} de {agent}',
    'Ausstattung von {agent} mit {good}',
  ),
  consumes: phrase('{agent}’s final {good}', 'Consumo de {good} de {agent}', 'Konsum von {good} durch {agent}'),
  utility: phrase('{agent}’s utility', 'Utilidad de {agent}', 'Nutzen von {agent}'),
  priceX: phrase('Price of x (py = 1)', 'Precio de x (py = 1)', 'Preis von x (py = 1)'),
  trade: phrase('Who sells what', 'Quién vende qué', 'Wer was verkauft'),
  sells: phrase(
    '{seller} sells {x} of x, and {buyer} sells {y} of y',
    '{seller} vende {x} de x y {buyer} vende {y} de y',
    '{seller} verkauft {x} von x, {buyer} verkauft {y} von y',
  ),
  noTrade: phrase('Nobody trades', 'Nadie intercambia', 'Niemand tauscht'),
  nobodyHolds: phrase(
    'At least one of the two must hold some {good}.',
    'Al menos uno de los dos debe tener algo de {good}.',
    'Mindestens einer der beiden muss etwas von {good} besitzen.',
  ),
  shares: phrase(
    'With Cobb-Douglas utility, each person spends a fixed share s of their wealth on x.',
    'Con utilidad Cobb-Douglas, cada persona gasta en x una parte fija s de su riqueza.',
    'Bei Cobb-Douglas-Nutzen gibt jede Person einen festen Anteil s ihres Vermögens für x aus.',
  ),
  clearing: phrase(
    'With py = 1, set the demand for x equal to its total endowment, and solve for its price.',
    'Con py = 1, igualamos la demanda de x a su dotación total y despejamos su precio.',
    'Mit py = 1 setzen wir die Nachfrage nach x gleich der Gesamtausstattung und lösen nach dem Preis auf.',
  ),
  allocation: phrase(
    'Value {agent}’s endowment at that price, and spend it.',
    'Valoramos la dotación de {agent} a ese precio y la gastamos.',
    'Wir bewerten die Ausstattung von {agent} zu diesem Preis und geben sie aus.',
  ),
  netTrades: phrase(
    'A sells what A holds and does not consume; a negative amount is bought.',
    'A vende lo que tiene y no consume; una cantidad negativa es una compra.',
    'A verkauft, was A besitzt und nicht konsumiert. Eine negative Menge wird gekauft.',
  ),
  endowment: phrase('Endowment', 'Dotación', 'Ausstattung'),
  equilibrium: phrase('Equilibrium', 'Equilibrio', 'Gleichgewicht'),
  priceLine: phrase('Price line', 'Recta de precios', 'Preisgerade'),
  contractCurve: phrase('Contract curve', 'Curva de contrato', 'Kontraktkurve'),
  caption: phrase(
    'A’s goods are measured from the bottom left, and B’s from the top right.',
    'Los bienes de A se miden desde abajo a la izquierda, y los de B desde arriba a la derecha.',
    'Die Güter von A zählen von links unten, die von B von rechts oben.',
  ),
  describe: phrase(
    'An Edgeworth box. A moves along the price line from the endowment {endowment} to the equilibrium {bundle} on the contract curve.',
    'Una caja de Edgeworth. A pasa por la recta de precios de la dotación {endowment} al equilibrio {bundle}, en la curva de contrato.',
    'Eine Edgeworth-Box. A gelangt auf der Preisgerade von der Ausstattung {endowment} zum Gleichgewicht {bundle} auf der Kontraktkurve.',
  ),
};

export const intertemporalText = {
  incomeNow: phrase('Income in period 1', 'Renta del periodo 1', 'Einkommen in Periode 1'),
  incomeLater: phrase('Income in period 2', 'Renta del periodo 2', 'Einkommen in Periode 2'),
  interest: phrase('Interest rate', 'Tipo de interés', 'Zinssatz'),
  weightNow: phrase('Weight on period 1', 'Peso del periodo 1', 'Gewicht von Periode 1'),
  weightLater: phrase('Weight on period 2', 'Peso del periodo 2', 'Gewicht von Periode 2'),
  c1: phrase('Consumption in period 1', 'Consumo del periodo 1', 'Konsum in Periode 1'),
  c2: phrase('Consumption in period 2', 'Consumo del periodo 2', 'Konsum in Periode 2'),
  saving: phrase('Saving', 'Ahorro', 'Ersparnis'),
  borrowing: phrase('Borrowing', 'Préstamo', 'Kredit'),
  presentValue: phrase('Present value of income', 'Valor actual de la renta', 'Barwert des Einkommens'),
  futureValue: phrase('Future value of income', 'Valor futuro de la renta', 'Endwert des Einkommens'),
  position: phrase('Saver or borrower', 'Ahorrador o prestatario', 'Sparer oder Kreditnehmer'),
  saver: phrase('saver', 'ahorrador', 'Sparer'),
  borrower: phrase('borrower', 'prestatario', 'Kreditnehmer'),
  neither: phrase('neither saver nor borrower', 'ni ahorrador ni prestatario', 'weder Sparer noch Kreditnehmer'),
  noIncome: phrase(
    'The two incomes cannot both be 0.',
    'Las dos rentas no pueden ser 0 a la vez.',
    'Die beiden Einkommen dürfen nicht beide 0 sein.',
  ),
  logForm: phrase(
    'U = ln c₁ + δ ln c₂ is the same as α = 1 and β = δ.',
    'U = ln c₁ + δ ln c₂ equivale a α = 1 y β = δ.',
    'U = ln c₁ + δ ln c₂ entspricht α = 1 und β = δ.',
  ),
  wealth: phrase(
    'Value all income in period 1, and in period 2.',
    'Valoramos toda la renta en el periodo 1 y en el periodo 2.',
    'Wir bewerten das gesamte Einkommen in Periode 1 und in Periode 2.',
  ),
  shares: phrase(
    'At the best plan, each period takes a fixed share of that wealth.',
    'En el plan óptimo, cada periodo recibe una parte fija de esa riqueza.',
    'Im Optimum entfällt auf jede Periode ein fester Anteil dieses Vermögens.',
  ),
  saved: phrase(
    'Saving is the first income less first consumption. Below 0, it is borrowing.',
    'El ahorro es la primera renta menos el primer consumo. Si es negativo, es un préstamo.',
    'Die Ersparnis ist das erste Einkommen abzüglich des ersten Konsums. Unter 0 ist sie ein Kredit.',
  ),
};
