// A string from a zustand store, as the child of a Text. It re-renders without that Text.
import { useStore } from 'zustand';

export default function LiveString({ store, text }) {
  return useStore(store, text);
}
