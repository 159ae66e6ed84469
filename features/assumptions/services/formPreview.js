// The preview of the assumptions as the form shows them, saved or not.
import { leverOf } from '../../../engine/levers';
import { setAssumptions } from '../../../store/edits';
import { previewOf } from '../../../store/preview';

/**
 * A field with an error counts as saved.
 * @param {object} [dragged] What releasing a held slider would store, by its field's name.
 */
export function formPreview(state, { readAll, rules }, texts, dragged) {
  // Showing current spending in the field is not the same as setting it.
  const typed = Object.entries(readAll(texts).values).filter(
    ([name, value]) => value !== leverOf(state.plan, rules[name].mode),
  );
  return previewOf(state, setAssumptions({ ...Object.fromEntries(typed), ...dragged }));
}
