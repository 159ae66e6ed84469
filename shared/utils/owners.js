// Whose ages a lock or an event goes by.

/** With no partner in the profile, every age is the user's own. */
export const goesByPartner = ({ isPartners }, { partnerBirthDate }) =>
  Boolean(isPartners && partnerBirthDate);

export const ownerBirthDateOf = (item, profile) =>
  goesByPartner(item, profile) ? profile.partnerBirthDate : profile.birthDate;
