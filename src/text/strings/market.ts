import { phrase } from '../phrase';

export const policyNames = {
  none: phrase('None', 'Ninguna', 'Keiner'),
  tax: phrase('Tax', 'Impuesto', 'Mengensteuer'),
  percentTax: phrase('Tax in %', 'Impuesto en %', 'Wertsteuer'),
  subsidy: phrase('Subsidy', 'Subvención', 'Subvention'),
  ceiling: phrase('Price ceiling', 'Precio máximo', 'Höchstpreis'),
  floor: phrase('Price floor', 'Precio mínimo', 'Mindestpreis'),
  quota: phrase('Quota', 'Cuota', 'Quote'),
};

export const marketLabels = {
  buyerPrice: phrase('Price buyers pay', 'Precio que pagan los compradores', 'Käuferpreis'),
  sellerPrice: phrase('Price sellers get', 'Precio que reciben los vendedores', 'Verkäuferpreis'),
  freeQuantity: phrase('Quantity without the policy', 'Cantidad sin intervención', 'Menge ohne Eingriff'),
  freePrice: phrase('Price without the policy', 'Precio sin intervención', 'Preis ohne Eingriff'),
  buyerBurden: phrase('Buyers’ burden per unit', 'Carga de los compradores por unidad', 'Last der Käufer je Einheit'),
  sellerBurden: phrase(
    'Sellers’ burden per unit',
    'Carga de los vendedores por unidad',
    'Last der Verkäufer je Einheit',
  ),
  buyerGain: phrase('Buyers’ gain per unit', 'Ganancia de los compradores por unidad', 'Vorteil der Käufer je Einheit'),
  sellerGain: phrase(
    'Sellers’ gain per unit',
    'Ganancia de los vendedores por unidad',
    'Vorteil der Verkäufer je Einheit',
  ),
  governmentRevenue: phrase('Government revenue', 'Recaudación del Estado', 'Staatseinnahmen'),
  shortage: phrase('Shortage', 'Escasez', 'Nachfrageüberhang'),
  excessSupply: phrase('Excess supply', 'Exceso de oferta', 'Angebotsüberhang'),
  quotaRent: phrase('Quota rent', 'Renta de la cuota', 'Quotenrente'),
  demandElasticity: phrase(
    'Demand elasticity (free market)',
    'Elasticidad de la demanda (mercado libre)',
    'Elastizität der Nachfrage (freier Markt)',
  ),
  supplyElasticity: phrase(
    'Supply elasticity (free market)',
    'Elasticidad de la oferta (mercado libre)',
    'Elastizität des Angebots (freier Markt)',
  ),
};

export const marketText = {
  policy: phrase('Government policy', 'Intervención del Estado', 'Staatlicher Eingriff'),
  taxRate: phrase(
    'Tax rate on the sellers’ price',
    'Tipo impositivo sobre el precio del vendedor',
    'Steuersatz auf den Verkäuferpreis',
  ),
  subsidyCost: phrase('Cost of the subsidy', 'Coste de la subvención', 'Kosten der Subvention'),
  taxedSupply: phrase('With tax', 'Con impuesto', 'Mit Steuer'),
  subsidisedSupply: phrase('With subsidy', 'Con subvención', 'Mit Subvention'),

  taxWedge: phrase(
    'Buyers pay the sellers’ price plus the tax, so supply shifts up by t.',
    'Los compradores pagan el precio del vendedor más el impuesto: la oferta sube en t.',
    'Käufer zahlen den Verkäuferpreis plus Steuer, das Angebot verschiebt sich um t nach oben.',
  ),
  percentWedge: phrase(
    'Buyers pay (1 + τ) times the sellers’ price, so supply pivots upwards.',
    'Los compradores pagan (1 + τ) veces el precio del vendedor: la oferta gira hacia arriba.',
    'Käufer zahlen das (1 + τ)-Fache des Verkäuferpreises, das Angebot dreht sich nach oben.',
  ),
  subsidyWedge: phrase(
    'Sellers get the buyers’ price plus the subsidy, so supply shifts down by s.',
    'Los vendedores reciben el precio del comprador más la subvención: la oferta baja en s.',
    'Verkäufer erhalten den Käuferpreis plus Subvention, das Angebot verschiebt sich um s nach unten.',
  ),
  twoPrices: phrase(
    'At that quantity, find the price buyers pay, Pd, and the price sellers get, Ps.',
    'Con esa cantidad calculamos el precio que pagan los compradores, Pd, y el que reciben los vendedores, Ps.',
    'Zu dieser Menge bestimmen wir den Käuferpreis Pd und den Verkäuferpreis Ps.',
  ),
  burdens: phrase(
    'Each side’s burden is how far its price has moved from the free price.',
    'La carga de cada parte es lo que su precio se aleja del precio libre.',
    'Die Last jeder Seite ist der Abstand ihres Preises vom freien Preis.',
  ),
  gains: phrase(
    'Each side’s gain is how far its price has moved from the free price.',
    'La ganancia de cada parte es lo que su precio se aleja del precio libre.',
    'Der Vorteil jeder Seite ist der Abstand ihres Preises vom freien Preis.',
  ),
  revenue: phrase(
    'The government collects the tax on every unit traded.',
    'El Estado recauda el impuesto por cada unidad intercambiada.',
    'Der Staat erhält die Steuer auf jede gehandelte Einheit.',
  ),
  spending: phrase(
    'The government pays the subsidy on every unit traded.',
    'El Estado paga la subvención por cada unidad intercambiada.',
    'Der Staat zahlt die Subvention für jede gehandelte Einheit.',
  ),
  ceilingBinds: phrase(
    'The ceiling is below the free price, so buyers want more than sellers offer.',
    'El precio máximo es menor que el precio libre: se demanda más de lo que se ofrece.',
    'Der Höchstpreis liegt unter dem freien Preis, es wird mehr nachgefragt als angeboten.',
  ),
  floorBinds: phrase(
    'The floor is above the free price, so sellers offer more than buyers want. Nobody buys the excess.',
    'El precio mínimo es mayor que el precio libre: se ofrece más de lo que se demanda. Nadie compra el exceso.',
    'Der Mindestpreis liegt über dem freien Preis, es wird mehr angeboten als nachgefragt. Niemand kauft den Überhang.',
  ),
  shortSide: phrase(
    'The smaller quantity is traded, between the keenest buyers and the cheapest sellers. The last unit is worth Pd and costs Ps.',
    'Se intercambia la cantidad menor, entre los compradores que más valoran el bien y los vendedores más baratos. La última unidad vale Pd y cuesta Ps.',
    'Gehandelt wird die kleinere Menge, zwischen den zahlungswilligsten Käufern und den günstigsten Verkäufern. Die letzte Einheit ist Pd wert und kostet Ps.',
  ),
  quotaBinds: phrase(
    'The quota is below the free quantity. Demand sets the price, and supply gives the cost Ps of the last unit.',
    'La cuota es menor que la cantidad libre. La demanda fija el precio y la oferta da el coste Ps de la última unidad.',
    'Die Quote liegt unter der freien Menge. Die Nachfrage bestimmt den Preis, das Angebot die Kosten Ps der letzten Einheit.',
  ),
  quotaRent: phrase(
    'Sellers keep the gap between the two as quota rent, which is part of producer surplus.',
    'Los vendedores se quedan la diferencia como renta de la cuota, que forma parte del excedente del productor.',
    'Die Differenz bleibt den Verkäufern als Quotenrente, ein Teil der Produzentenrente.',
  ),
  totalSurplus: phrase(
    'Total surplus adds up what everyone gains.',
    'El excedente total suma lo que ganan todos.',
    'Die Gesamtrente ist die Summe aller Vorteile.',
  ),
  noLoss: phrase(
    'Every unit that is worth its cost is traded, and no other, so nothing is lost.',
    'Se intercambian justo las unidades que valen lo que cuestan, así que no se pierde nada.',
    'Genau die Einheiten, die ihre Kosten wert sind, werden gehandelt. Es geht nichts verloren.',
  ),
  lostTrades: phrase(
    'Deadweight loss is the area between demand and supply, over the units no longer traded.',
    'La pérdida irrecuperable es el área entre la demanda y la oferta, sobre las unidades que ya no se intercambian.',
    'Der Wohlfahrtsverlust ist die Fläche zwischen Nachfrage und Angebot über den nicht mehr gehandelten Einheiten.',
  ),
  wastefulTrades: phrase(
    'Deadweight loss is the area between supply and demand, over the extra units that cost more than they are worth.',
    'La pérdida irrecuperable es el área entre la oferta y la demanda, sobre las unidades extra que cuestan más de lo que valen.',
    'Der Wohlfahrtsverlust ist die Fläche zwischen Angebot und Nachfrage über den zusätzlichen Einheiten, die mehr kosten, als sie wert sind.',
  ),
  elasticities: phrase(
    'The price elasticities at the free equilibrium follow from the slopes.',
    'Las elasticidades precio en el equilibrio libre se obtienen de las pendientes.',
    'Die Preiselastizitäten im freien Gleichgewicht folgen aus den Steigungen.',
  ),

  ceilingSlack: phrase(
    'The price ceiling is not binding: it is at or above the free price, so nothing changes.',
    'El precio máximo no es vinculante: no está por debajo del precio libre, así que nada cambia.',
    'Der Höchstpreis ist nicht bindend: Er liegt nicht unter dem freien Preis, also ändert sich nichts.',
  ),
  floorSlack: phrase(
    'The price floor is not binding: it is at or below the free price, so nothing changes.',
    'El precio mínimo no es vinculante: no está por encima del precio libre, así que nada cambia.',
    'Der Mindestpreis ist nicht bindend: Er liegt nicht über dem freien Preis, also ändert sich nichts.',
  ),
  quotaSlack: phrase(
    'The quota is not binding: it is at or above the free quantity, so nothing changes.',
    'La cuota no es vinculante: no es menor que la cantidad libre, así que nada cambia.',
    'Die Quote ist nicht bindend: Sie liegt nicht unter der freien Menge, also ändert sich nichts.',
  ),
  taxStops: phrase(
    'The tax stops all trade.',
    'El impuesto impide todo intercambio.',
    'Die Steuer verhindert jeden Handel.',
  ),
  ceilingStops: phrase(
    'The price ceiling stops all trade: nobody sells at that price.',
    'El precio máximo impide todo intercambio: nadie vende a ese precio.',
    'Der Höchstpreis verhindert jeden Handel: Niemand verkauft zu diesem Preis.',
  ),
  floorStops: phrase(
    'The price floor stops all trade: nobody buys at that price.',
    'El precio mínimo impide todo intercambio: nadie compra a ese precio.',
    'Der Mindestpreis verhindert jeden Handel: Niemand kauft zu diesem Preis.',
  ),
  subsidyStarts: phrase(
    'Without the subsidy nothing is traded, because the first unit costs at least what any buyer will pay. The subsidy starts trade.',
    'Sin la subvención no se intercambia nada, porque la primera unidad cuesta al menos lo que pagaría cualquier comprador. La subvención inicia el intercambio.',
    'Ohne Subvention wird nichts gehandelt, denn die erste Einheit kostet mindestens so viel, wie ein Käufer zahlt. Erst die Subvention schafft Handel.',
  ),
};

export const tradeText = {
  worldPrice: phrase('World price', 'Precio mundial', 'Weltmarktpreis'),
  tariff: phrase('Tariff', 'Arancel', 'Zoll'),
  withTariff: phrase('With tariff', 'Con arancel', 'Mit Zoll'),
  price: phrase('Domestic price', 'Precio nacional', 'Inlandspreis'),
  imports: phrase('Imports', 'Importaciones', 'Importe'),
  exports: phrase('Exports', 'Exportaciones', 'Exporte'),
  tariffRevenue: phrase('Tariff revenue', 'Recaudación arancelaria', 'Zolleinnahmen'),
  importPrice: phrase(
    'The country imports, so its price is the world price plus any tariff.',
    'El país importa, así que su precio es el mundial más el arancel, si lo hay.',
    'Das Land importiert, sein Preis ist also der Weltmarktpreis plus etwaigem Zoll.',
  ),
  exportPrice: phrase(
    'Nothing is imported at the world price, so that price holds at home.',
    'Al precio mundial no se importa nada, así que ese precio rige en el país.',
    'Zum Weltmarktpreis wird nichts importiert, er gilt also auch im Inland.',
  ),
  idleTariff: phrase(
    'The tariff does nothing, because the country does not import at the world price.',
    'El arancel no tiene efecto, porque el país no importa al precio mundial.',
    'Der Zoll bleibt wirkungslos, weil das Land zum Weltmarktpreis nicht importiert.',
  ),
  endsImports: phrase(
    'The tariff is so high that imports end, and the no-trade price holds.',
    'El arancel es tan alto que acaba con las importaciones, y rige el precio de autarquía.',
    'Der Zoll ist so hoch, dass die Importe enden. Es gilt der Autarkiepreis.',
  ),
  nothingTraded: phrase(
    'At this price nothing is bought and nothing is made.',
    'A este precio no se compra ni se produce nada.',
    'Zu diesem Preis wird nichts gekauft und nichts hergestellt.',
  ),
  quantities: phrase(
    'Read both quantities at that price; neither goes below 0. The gap is traded abroad.',
    'Leemos ambas cantidades a ese precio; ninguna baja de 0. La diferencia se comercia con el exterior.',
    'Wir lesen beide Mengen zu diesem Preis ab, keine fällt unter 0. Die Differenz ist der Außenhandel.',
  ),
  revenue: phrase(
    'The tariff is paid on each imported unit.',
    'El arancel se paga por cada unidad importada.',
    'Der Zoll fällt auf jede importierte Einheit an.',
  ),
  loss: phrase(
    'Against free trade, buyers lose some units, and others are made at home for more than the world price.',
    'Frente al libre comercio, se consumen menos unidades y otras se producen en el país por encima del precio mundial.',
    'Gegenüber Freihandel wird weniger gekauft, und ein Teil wird im Inland teurer als zum Weltmarktpreis hergestellt.',
  ),
};

export const externalityText = {
  externalCost: phrase('Marginal external cost', 'Coste marginal externo', 'Externe Grenzkosten'),
  externalBenefit: phrase('Marginal external benefit', 'Beneficio marginal externo', 'Externer Grenznutzen'),
  socialCost: phrase('Social cost', 'Coste social', 'Soziale Kosten'),
  socialBenefit: phrase('Social benefit', 'Beneficio social', 'Sozialer Nutzen'),
  market: phrase('Market', 'Mercado', 'Markt'),
  efficient: phrase('Efficient', 'Eficiente', 'Effizient'),
  marketQuantity: phrase('Market quantity', 'Cantidad de mercado', 'Marktmenge'),
  marketPrice: phrase('Market price', 'Precio de mercado', 'Marktpreis'),
  efficientQuantity: phrase('Efficient quantity', 'Cantidad eficiente', 'Effiziente Menge'),
  pigouvianTax: phrase('Pigouvian tax', 'Impuesto pigouviano', 'Pigou-Steuer'),
  pigouvianSubsidy: phrase('Pigouvian subsidy', 'Subvención pigouviana', 'Pigou-Subvention'),
  efficientWithCost: phrase(
    'Output is efficient where demand equals social cost, which is supply plus k.',
    'La producción es eficiente donde la demanda iguala al coste social: la oferta más k.',
    'Effizient ist die Menge, bei der die Nachfrage den sozialen Grenzkosten gleicht, also Angebot plus k.',
  ),
  efficientWithBenefit: phrase(
    'Output is efficient where supply equals social benefit, which is demand plus k.',
    'La producción es eficiente donde la oferta iguala al beneficio social: la demanda más k.',
    'Effizient ist die Menge, bei der das Angebot dem sozialen Grenznutzen gleicht, also Nachfrage plus k.',
  ),
  loss: phrase(
    'Deadweight loss is the area between social cost and social benefit, from one quantity to the other.',
    'La pérdida irrecuperable es el área entre el coste social y el beneficio social, de una cantidad a la otra.',
    'Der Wohlfahrtsverlust ist die Fläche zwischen sozialen Kosten und sozialem Nutzen, von einer Menge zur anderen.',
  ),
  remedy: phrase(
    'A payment of k on each unit moves the market to the efficient quantity.',
    'Un pago de k por unidad lleva el mercado a la cantidad eficiente.',
    'Eine Zahlung von k je Einheit führt den Markt zur effizienten Menge.',
  ),
  nothingEfficient: phrase(
    'The efficient output is 0: even the first unit costs society at least what it is worth.',
    'La producción eficiente es 0: incluso la primera unidad cuesta a la sociedad al menos lo que vale.',
    'Die effiziente Menge ist 0: Schon die erste Einheit kostet die Gesellschaft mindestens so viel, wie sie wert ist.',
  ),
  noMarket: phrase(
    'The market makes nothing, because no buyer will pay more than the first unit costs, yet some output is efficient.',
    'El mercado no produce nada, porque nadie paga más de lo que cuesta la primera unidad, aunque producir sería eficiente.',
    'Der Markt stellt nichts her, weil niemand mehr zahlt, als die erste Einheit kostet, obwohl Produktion effizient wäre.',
  ),
};
