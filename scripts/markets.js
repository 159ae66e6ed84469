// Turns the market record into the real monthly growth factors, and the prices, that the app loads.
const { readFileSync, writeFileSync } = require('node:fs');

const MONTHS_LEFT_OF_A_BOND = 119;

function factorsOf(csv) {
  const rows = csv
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));
  const [stocks, bonds] = [[], []];
  const prices = rows.map((row) => Number(row[3]));
  rows.slice(1).forEach((row, index) => {
    const [, price, , cpi, yieldPct] = rows[index].map(Number);
    const [, nextPrice, nextDividend, nextCpi, nextYieldPct] = row.map(Number);
    const inflation = nextCpi / cpi;
    // A ten-year bond is bought at par, pays a month's interest, and is sold at the new yield.
    const [y, next] = [yieldPct / 1200, nextYieldPct / 1200];
    stocks.push((nextPrice + nextDividend / 12) / price / inflation);
    bonds.push((y + y / next + (1 - y / next) * (1 + next) ** -MONTHS_LEFT_OF_A_BOND) / inflation);
  });
  return { firstMonth: rows[0][0], stocks, bonds, prices };
}

module.exports = { factorsOf };

if (require.main === module) {
  const factors = factorsOf(readFileSync('assets/markets/us-markets.csv', 'utf8'));
  writeFileSync('engine/markets/factors.json', `${JSON.stringify(factors)}\n`);
}
