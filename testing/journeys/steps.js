// Steps that several journeys take.
export async function completeSetup(
  user,
  { birthDate = '1997-01-06', spending = '40,000', income = '70,000' } = {},
) {
  await user.tap('Start');
  await user.pickBirthDate(birthDate);
  await user.type('Annual take-home income', income);
  await user.type('Annual spending', spending);
  await user.tap('Save');
  await user.sees('Add your first account');
}

export async function addAccount(user, name, balance, contribution = '') {
  await user.tap('Add account');
  await user.type('Name', name);
  await user.tap('Brokerage');
  await user.type('Balance', balance);
  await user.type('Monthly contribution', contribution);
  await user.tap('Save');
  await user.sees(name);
}

export async function dragDial(user, from, to) {
  const lift = await user.holdDial(from, to);
  await lift();
}

export async function changeBalance(user, balance, { isAskedAbout } = {}) {
  await user.tap('Accounts');
  await user.tap(/^Index funds,/);
  await user.type('Balance', balance);
  await user.tap('Save');
  if (isAskedAbout) await user.tap('Yes, save it');
  await user.sees('Combined total');
}
