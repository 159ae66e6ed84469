// The preview of the assumptions as the form shows them, saved or not.
import { leverOf } from '@/engine';
import { inOneEdit, setLever } from '@/store/edits';
import { previewOf } from '@/store/preview';

const setLevers = (settings) => inOneEdit(...settings.map(setLever));

/**
 * For a field with an error, it uses the saved value.
 * @param {{ mode: string, value: * }} [dragged] What releasing a held slider would store.
 */
export function formPreview(state, { readAll, rules }, texts, dragged) {
  const typed = Object.entries(readAll(texts).values)
    .map(([name, value]) => ({ mode: rules[name].mode, value }))
    // Showing current spending in the field is not the same as setting it.
    .filter(({ mode, value }) => value !== leverOf(state.plan, mode));
  return previewOf(state, setLevers(dragged ? [...typed, dragged] : typed));
}
