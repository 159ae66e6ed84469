// The text of a field while its slider is held, or null. It stands in for the form's own text.
import { useStore } from 'zustand';

export const useDraggedText = (draft, select) => useStore(draft, select);
