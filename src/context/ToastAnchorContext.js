import {createContext} from 'react';

/** Receives the height of the focused screen's header, which toasts stay below. */
export const ToastAnchorContext = createContext(() => {});
