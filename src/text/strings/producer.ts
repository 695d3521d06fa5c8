import { phrase } from '../phrase';

export const producerText = {
  productivity: phrase('Productivity', 'Productividad', 'Produktivität'),
  labourExponent: phrase('Exponent of labor', 'Exponente del trabajo', 'Exponent der Arbeit'),
  capitalExponent: phrase('Exponent of capital', 'Exponente del capital', 'Exponent des Kapitals'),
  wage: phrase('Wage', 'Salario', 'Lohnsatz'),
  rental: phrase('Rental rate of capital', 'Precio del capital', 'Preis des Kapitals'),
  budget: phrase('Budget', 'Presupuesto', 'Budget'),
  target: phrase('Target output', 'Producción objetivo', 'Zielmenge'),
  outputPrice: phrase('Price of the output', 'Precio del producto', 'Preis des Produkts'),
  L: phrase('Labor', 'Trabajo', 'Arbeit'),
  K: phrase('Capital', 'Capital', 'Kapital'),
  output: phrase('Output', 'Producción', 'Produktionsmenge'),
  cost: phrase('Cost', 'Coste', 'Kosten'),
  mrts: phrase('MRTS', 'RMST', 'GRTS'),
  isoquant: phrase('Isoquant', 'Isocuanta', 'Isoquante'),
  isocost: phrase('Isocost', 'Isocoste', 'Isokosten'),
  tangent: phrase('Tangent', 'Tangente', 'Tangente'),

  marginalProducts: phrase(
    'The MRTS is the marginal product of labor over that of capital: the capital that one more unit of labor replaces.',
    'La RMST es el producto marginal del trabajo entre el del capital: el capital que sustituye una unidad más de trabajo.',
    'Die GRTS ist das Grenzprodukt der Arbeit durch das des Kapitals: so viel Kapital ersetzt eine weitere Einheit Arbeit.',
  ),
  spendShares: phrase(
    'Where the isoquant touches the isocost line, each input takes a fixed share of the budget.',
    'Donde la isocuanta es tangente a la isocoste, cada factor recibe una parte fija del presupuesto.',
    'Wo die Isoquante die Isokostengerade berührt, entfällt auf jeden Faktor ein fester Anteil des Budgets.',
  ),
  produce: phrase(
    'Put the inputs into the production function.',
    'Sustituimos los factores en la función de producción.',
    'Wir setzen die Faktoren in die Produktionsfunktion ein.',
  ),
  cheapestMix: phrase(
    'At least cost the MRTS equals w/r, which fixes the capital k for each unit of labor.',
    'Con coste mínimo la RMST iguala a w/r, lo que fija el capital k por unidad de trabajo.',
    'Im Kostenminimum gleicht die GRTS w/r. Das legt das Kapital k je Einheit Arbeit fest.',
  ),
  reachTarget: phrase(
    'Put K = kL into the production function, and solve for the target output.',
    'Sustituimos K = kL en la función de producción y resolvemos para la producción objetivo.',
    'Wir setzen K = kL in die Produktionsfunktion ein und lösen für die Zielmenge auf.',
  ),
  payInputs: phrase(
    'Add up what the inputs cost.',
    'Sumamos lo que cuestan los factores.',
    'Wir addieren die Kosten der Faktoren.',
  ),
  hireToValue: phrase(
    'Each input is hired until its marginal product is worth its price. Put both conditions into the production function.',
    'Cada factor se contrata hasta que el valor de su producto marginal iguala su precio. Sustituimos ambas condiciones en la función de producción.',
    'Jeder Faktor wird eingesetzt, bis sein Wertgrenzprodukt seinem Preis gleicht. Wir setzen beide Bedingungen in die Produktionsfunktion ein.',
  ),
  noMaximum: phrase(
    'No finite maximum under non-decreasing returns. α + β must be less than 1.',
    'No hay máximo finito con rendimientos no decrecientes. α + β debe ser menor que 1.',
    'Ohne abnehmende Skalenerträge gibt es kein endliches Maximum. α + β muss kleiner als 1 sein.',
  ),
  describe: phrase(
    'An isoquant, and the straight line that touches it at labor {L} and capital {K}.',
    'Una isocuanta y la recta tangente a ella con trabajo {L} y capital {K}.',
    'Eine Isoquante und die Gerade, die sie bei Arbeit {L} und Kapital {K} berührt.',
  ),
};
