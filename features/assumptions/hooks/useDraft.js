// The assumptions as the form shows them, saved or not, and the projection that they give.
import { createContext, useContext } from 'react';

export const DraftContext = createContext(null);

/** @returns {{ assumptions: object, projection: object }} */
export const useDraft = () => useContext(DraftContext);
