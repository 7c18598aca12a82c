import {createContext} from 'react';

/** The height at the bottom of a tab that the radio bar and SOS button cover. */
export const DockInsetContext = createContext(0);
