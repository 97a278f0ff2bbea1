import { createContext } from 'react';
import { createSelectorHook, createStoreHook } from 'react-redux';

// The editor reads its draft from a store of its own, so that one editor serves the active session
// and finished ones.
export const DraftStoreContext = createContext(null);
export const useDraftStore = createStoreHook(DraftStoreContext);
export const useDraftSelector = createSelectorHook(DraftStoreContext);
