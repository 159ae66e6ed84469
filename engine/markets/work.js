// The market tests can take longer than a frame. So each is a generator, which yields after every small
// piece and returns its result: a screen can pause it between pieces, and anything else can `finish` it.

/** Does all of some work at once, and gives its result. */
export function finish(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}
