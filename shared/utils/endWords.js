// Ages up to the plan's end, which is when the younger of a couple turns 100. Charts and tables keep the
// user's ages throughout. A sentence goes by the partner's once the user would be past 100.
import { ageIn, FINAL_AGE } from '@/engine';

export const endsWithPartner = ({ ageMonths, partnerAgeMonths }) => partnerAgeMonths < ageMonths;

/** To follow "at": "87", or "your partner's 87". */
export function ageText(projection, monthIndex) {
  const { ageMonths, partnerAgeMonths } = projection;
  return endsWithPartner(projection) && ageMonths + monthIndex > FINAL_AGE * 12
    ? `your partner's ${Math.floor((partnerAgeMonths + monthIndex) / 12)}`
    : `${ageIn(projection, monthIndex)}`;
}

/** "100", or "your partner's 100". */
export const endText = (projection) =>
  `${endsWithPartner(projection) ? "your partner's " : ''}${FINAL_AGE}`;

/** To follow the caption of a chart or a table. It is empty unless their ages pass 100. */
export const agesNote = (projection) =>
  endsWithPartner(projection)
    ? ` Ages are yours, and run on until your partner is ${FINAL_AGE}.`
    : '';
