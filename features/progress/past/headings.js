// What the name of a column or an account says about it. A doubt raises a question, and never answers one.

/** A US account's name, though it reads as an amount. */
export const PLAN_NAME = /^(40[13]|457|529) ?[abk]?$/i;

export const NAMES_TOTAL =
  /^((grand )?total|totale|totaal|(total )?net[ _]?worth|sum|summe|gesamt|patrimoine)\W*(\(.{1,3}\))?$/i;

export const NAMES_ACCOUNTS =
  /account|acct|name|bank|institution|owner|konto|compte|cuenta|cont[oa]|rekening/i;

export const NAMES_NUMBERS = /(account|acct).?(id|no|num|#)/i;

export const NAMES_NOTES = /^(note|notiz|comment|memo|remark)/i;

export const NAMES_DEBT =
  /debt|loan|mortgage|card|credit|visa|amex|liabilit|\bowe|heloc|kredit|schuld|hypot|pr.t\b|dette|deuda/i;

/** Sums, flows and measures, which must not be added up as if they were accounts. */
export const NAMES_OTHER = new RegExp(
  [
    'total|worth|balance|value|amount|portfolio|asset|saldo|solde|verm.gen|summe|\\b(nw|start|end|opening|closing|number|jahr)\\b|^#$',
    'deposit|contrib|withdraw|saved|added|paid|invested|income|salary|spen[dt]|expense|cost|basis|einzahl|versement',
    '%|percent|rate|change|diff|delta|gain|growth|return|profit|interest|dividend|price|target|goal|\\b(age|year|month|day)s?\\b',
  ].join('|'),
  'i',
);
