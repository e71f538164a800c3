import type { ItemFields } from '@/core/itemFields';
import type { ColumnField } from '@/core/spreadsheet/model';

// Words in other people's files: English, German, French and Spanish, Homebox, Sortly and Snipe-IT.
// Letter case, accents, word order and the words of `LINKING_WORDS` do not matter.

/** Besides the field's own label. Where two columns fit, the earlier wins; places go outside in. */
export const KNOWN_HEADINGS: Partial<Record<ColumnField | 'rowKind', string>> = {
  name: `name, item name, entry name, asset name, product name, title, item, items, product, asset,
    object, thing, what, article, bezeichnung, gegenstand, artikel, artikelname, artikelbezeichnung,
    produkt, produktname, titel, objekt, nom, désignation, objet, produit, libellé, intitulé, titre,
    bien, nombre, artículo, objeto, producto, título, elemento, denominación, concepto`,
  brand:
    'brand, brand name, manufacturer, make, maker, marke, hersteller, fabrikat, marque, fabricant, marca, fabricante',
  categoryId: `category, categories, category name, kategorie, catégorie, categoría, rubrik, group,
    gruppe, famille, grupo, type, kind, typ, art, tipo`,
  locationId: `building, gebäude, bâtiment, edificio, primary folder, folder, subfolder level 1,
    subfolder level 2, subfolder level 3, subfolder level 4, location, location name, place, where,
    area, standort, ort, bereich, lieu, localisation, ubicación, lugar, room, raum, zimmer, pièce,
    salle, habitación, estancia, cuarto, sala, storage location, stored in, lagerort,
    aufbewahrungsort, emplacement, sublocation, shelf, regal, étagère, estante, container, bin`,
  quantity: `quantity, qty, count, pieces, pcs, units, number of items, no of items, how many,
    copies, bottles, stock, anzahl, anz, menge, stück, stückzahl, stk, flaschen, bestand, quantité,
    qté, nombre, nb, nbre, bouteilles, cantidad, cant, unidades, uds, piezas, botellas`,
  purchaseDate: `purchase date, date purchased, purchase time, purchased time, purchased on,
    date bought, bought on, date acquired, acquisition date, kaufdatum, gekauft am,
    anschaffungsdatum, einkaufsdatum, date d'achat, acheté le, date d'acquisition, fecha de compra,
    fecha de adquisición, purchased, bought, acquired, gekauft, comprado, order date,
    rechnungsdatum, date, datum, fecha`,
  purchasePriceMinor: `purchase price, purchased price, purchase cost, price paid, amount paid,
    unit price, unit cost, purchase value, purchase amount, acquisition cost, kaufpreis,
    anschaffungspreis, anschaffungskosten, anschaffungswert, einkaufspreis, einzelpreis,
    stückpreis, prix d'achat, valeur d'achat, prix unitaire, precio de compra, valor de compra,
    precio unitario, price, cost, preis, neupreis, kosten, prix, coût, precio, coste, costo, paid,
    betrag, montant, importe`,
  currentValueMinor: `current value, value, valuation, worth, market value, resale value, zeitwert,
    wert, schätzwert, marktwert, valeur, estimation, valor, replacement value, replacement cost,
    wiederbeschaffungswert, neuwert, valeur de remplacement, valor de reposición`,
  barcode: `barcode, ean, ean 13, barcode ean 13, ean code, upc, gtin, isbn 13, isbn,
    barcode/qr1-data, strichcode, code-barres, code-barre, código de barras`,
  notes: `description, beschreibung, descriptif, descripción, details, notes, note, comments,
    comment, remarks, memo, notizen, notiz, bemerkung, bemerkungen, anmerkung, anmerkungen,
    kommentar, remarques, remarque, commentaire, commentaires, observations, notas, nota,
    comentarios, observaciones`,
  warrantyEnd: `warranty expires, warranty expiry, warranty expiration, warranty until,
    warranty ends, guarantee until, garantie bis, garantieende, garantieablauf, fin de garantie,
    garantie jusqu'au, fin de garantía, garantía hasta, vencimiento de garantía, warranty,
    guarantee, garantie, garantía`,
  expiryDate: `expiry, expiration, expires, best before, use by, ablaufdatum, haltbar bis, mhd,
    mindesthaltbarkeitsdatum, verfallsdatum, péremption, dlc, caducidad, vencimiento`,
  contractEnd: 'contract ends, contract until, vertragsende, fin de contrat, fin de contrato',
  returnBy: 'return deadline, rückgabe bis, à retourner avant, devolver antes de',
  lentTo: 'loaned to, borrowed by, borrower, verliehen an, prêté à, prestado a',
  dueBack: 'zurück bis',
  goneReason: 'sold, verkauft, vendu, vendido',
  goneOn: `sold date, sold time, sold on, sale date, verkauft am, verkaufsdatum, date de vente,
    fecha de venta, sold, verkauft, vendu, vendido`,
  rowKind: 'entry type',
};

/** Days only where the cells are days: "Warranty" may as well hold "2 years" or "yes". */
export const VAGUE_HEADINGS = `purchased, bought, acquired, gekauft, comprado, date, datum, fecha,
  warranty, guarantee, garantie, garantía, sold, verkauft, vendu, vendido`;

export const LINKING_WORDS = 'of the in de del d du l la le el en';

/** Left out at the second try, so that "Estimated value per item" is a value. */
export const QUALIFYING_WORDS = `item asset product estimated est approx approximate original
  current per each unit piece date private aktueller geschätzter ca pro je stück actuelle estimée
  article objet produit ttc actual estimado artículo producto objeto fecha`;

/** What an item can be called where it has no name. */
export const NAMING_HEADINGS = `description, item description, beschreibung, descriptif, descripción,
  model, model name, modell, modèle, modelo`;

export const SERIAL_HEADINGS = `serial number, serial, serial no, s/n, seriennummer, serien-nr,
  numéro de série, n° de série, número de serie, nº de serie`;

/** A column with one of these in its heading is text, even if it holds only digits. */
export const CODE_WORDS =
  /seri[ae]|mod[eè]l|isbn|sku|code|c[oó]digo|(?:\b(?:id|no|nr|ref|tag)|number|nummer|#)\.?$|^n[uú]m[eé]ro/i;

export const PIECES = /^[x×] ?| ?(?:[x×]|pcs?|pi[eè]ces?|stk?|stück|uds?|unidades|piezas)\.?$/i;

export const YES_WORDS = 'yes, y, true, x, ja, j, wahr, oui, vrai, sí, verdadero';
export const NO_WORDS = 'no, n, false, nein, falsch, non, faux, falso';

export const GONE_WORDS: Record<NonNullable<ItemFields['goneReason']>, string> = {
  sold: `verkauft, vendu, vendido, 1, ${YES_WORDS}`,
  givenAway: 'donated, verschenkt, donné, regalado',
  lost: 'stolen, lost or stolen, verloren, gestohlen, perdu, volé, perdido, robado',
  thrownOut: 'discarded, disposed, entsorgt, jeté, tirado',
};

export const TOTAL_LABEL =
  /^(?:grand|sub|sous|zwischen|gesamt|end)?[ -]?(?:total(?:s|es)?|totaux|sum(?:me|a)?|somme|(?:ins)?gesamt|ergebnis) ?(?:(?:estimated|inventory|purchase|current|replacement) )?(?:value|cost|price|amount|items|wert|preis|betrag|g[eé]n[eé]ral|totale?)? ?:?$/i;

/** With the name of a room or a category before or after it. */
export const SUBTOTAL_LABEL =
  /^(?:(?:sub|sous)?[ -]?total|(?:zwischen|gesamt)?summe|gesamt|suma)\b|\b(?:(?:sub)?totals?|(?:zwischen)?summe|gesamt|ergebnis) ?:?$/i;
