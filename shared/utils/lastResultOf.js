// Remembers the last result of a function of one or two arguments.
export function lastResultOf(compute) {
  let last = null;
  return (first, second) => {
    if (!last || last.first !== first || last.second !== second) {
      last = { first, second, result: compute(first, second) };
    }
    return last.result;
  };
}
