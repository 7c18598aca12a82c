import {createContext} from 'react';

/** True while the enclosing form saves, which makes each FormField read-only. */
export const FormSavingContext = createContext(false);
