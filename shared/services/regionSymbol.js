// A phone knows its region's currency symbol.
export const symbolOf = ({ currencySymbol }) => currencySymbol;
