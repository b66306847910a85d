import { findById, propertyOf } from '../catalog.js';
import { countNights } from '../dates.js';
import { addAmounts } from '../money.js';
import { fullName } from '../overlap.js';
import { touristTaxOf } from '../pricing/touristTax.js';
import { balanceOf } from '../status.js';
import { linesOf } from './lines.js';
import { hasIssued, nextNumber } from './numbering.js';
import { forPrint, isPrintable, onOneLine, printProblem } from './printable.js';

const INVOICEABLE = ['confirmed', 'checkedIn', 'checkedOut'];
const LEAD_GUEST = { name: '', addressText: '', taxId: '' };

export const isInvoiceable = ({ status }) => INVOICEABLE.includes(status);

export const invoiceLanguageOf = (owner) => owner.invoiceLanguage ?? owner.language;

/** Many hosts live where they let, so the property's address stands in for a missing one. */
export const sellerOf = (catalog, unitId) => ({
  name: onOneLine(catalog.owner.businessName),
  addressText: forPrint(catalog.owner.addressText || propertyOf(catalog, unitId).addressText),
  taxId: onOneLine(catalog.owner.taxId),
});

/**
 * Whether to ask for the seller's details before issuing. Only the name is a must, since some hosts
 * have no tax ID; the rest is asked for until the first invoice shows that it was left out on purpose.
 */
export function needsSellerDetails(catalog, unitId) {
  const { name, addressText, taxId } = sellerOf(catalog, unitId);
  return !name || (!hasIssued(catalog.owner) && !(addressText && taxId));
}

function buyerOf(reservation, given) {
  const { name, addressText, taxId } = given ?? LEAD_GUEST;
  return {
    isLeadGuest: !name,
    name: onOneLine(name || fullName(reservation.leadGuest)),
    addressText: forPrint(addressText),
    taxId: onOneLine(taxId),
  };
}

/** An issued invoice's buyer as input for its correction, which takes a guest's mended name. */
export const buyerToKeep = ({ buyer: { isLeadGuest, name, addressText, taxId } }) => ({
  name: isLeadGuest ? '' : name,
  addressText,
  taxId,
});

/** A reservation keeps the names that it was sold with; one that cannot print yields to today's. */
const soldAs = (name, current) => onOneLine(isPrintable(name) ? name : (current?.name ?? name));

function namesOf(catalog, { unitId, price: { promotion }, extras }) {
  return {
    unit: onOneLine(findById(catalog.units, unitId).name),
    promotion: promotion ? soldAs(promotion.name, findById(catalog.promotions, promotion.id)) : '',
    extras: extras.map(({ name, extraId }) => soldAs(name, findById(catalog.extras, extraId))),
  };
}

const ifPrintable = (text) => (isPrintable(text) ? onOneLine(text) : '');

function stayOf(catalog, reservation, unitName) {
  const { unitId, checkIn, checkOut, adults, children, leadGuest, externalRef } = reservation;
  return {
    propertyName: onOneLine(propertyOf(catalog, unitId).name),
    unitName,
    checkIn,
    checkOut,
    nights: countNights(reservation),
    guests: adults === null ? null : adults + children,
    guestName: ifPrintable(fullName(leadGuest)),
    // A calendar's reference is a long technical id that no guest has seen.
    reference: /^[\w-]{1,20}$/.test(externalRef ?? '') ? externalRef : '',
  };
}

function figuresOf(reservation, lines) {
  const { price, discountTotal, taxTotal, grandTotal, paidTotal } = reservation;
  return {
    lines,
    discount: discountTotal,
    net: addAmounts(...lines.map((line) => line.net)),
    vat: price.vat,
    touristTax: price.touristTax,
    tax: taxTotal,
    total: grandTotal,
    paid: paidTotal,
    due: balanceOf(reservation),
  };
}

/** Why a reservation cannot have an invoice at all yet, or null. */
function whyNotInvoice(reservation) {
  if (!isInvoiceable(reservation)) {
    return { code: reservation.status === 'pending' ? 'confirmBeforeInvoice' : 'notInvoiceable' };
  }
  if (reservation.priceMissing) return { code: 'invoicePriceMissing' };
  const isTaxUnknown =
    reservation.adults === null &&
    touristTaxOf(reservation.price.touristTaxRule, { ...reservation, adults: 1 }) > 0n;
  return isTaxUnknown ? { code: 'invoicePartyMissing' } : null;
}

function problemsOf({ seller, buyer, stay, lines, footer }) {
  const buyerProblem = (field) => printProblem('buyerUnprintable', `buyer.${field}`, buyer[field]);
  const sellerProblem = (field, text) => printProblem('sellerUnprintable', field, text);
  const names = new Set([stay.propertyName, ...lines.map((line) => line.name)]);
  return [
    !seller.name && { code: 'sellerMissing', field: 'businessName' },
    !buyer.name && { code: 'buyerMissing', field: 'buyer.name' },
    ...['name', 'addressText', 'taxId'].map(buyerProblem),
    sellerProblem('businessName', seller.name),
    sellerProblem('addressText', seller.addressText),
    sellerProblem('taxId', seller.taxId),
    sellerProblem('invoiceFooter', footer),
    ...[...names].map((name) => printProblem('nameUnprintable', undefined, name)),
  ].filter(Boolean);
}

/**
 * The invoice that a reservation would get now, with the `problems` that forbid issuing it. The
 * preview shows this and issuing stores it, so the two cannot differ. `invoice` is null where there
 * is nothing to show.
 */
export function draftInvoice(catalog, reservation, { buyer, language, now }) {
  const obstacle = whyNotInvoice(reservation);
  if (obstacle) return { invoice: null, problems: [obstacle] };

  const { owner } = catalog;
  const names = namesOf(catalog, reservation);
  const invoice = {
    kind: 'invoice',
    reservationId: reservation.id,
    ...nextNumber(catalog, now),
    language: language ?? invoiceLanguageOf(owner),
    currency: owner.currency,
    seller: sellerOf(catalog, reservation.unitId),
    buyer: buyerOf(reservation, buyer),
    stay: stayOf(catalog, reservation, names.unit),
    ...figuresOf(reservation, linesOf(reservation, names)),
    footer: forPrint(owner.invoiceFooter),
    notTaxInvoice: owner.mustReportInvoices,
    credits: null,
    replaces: null,
  };
  return { invoice, problems: problemsOf(invoice) };
}
