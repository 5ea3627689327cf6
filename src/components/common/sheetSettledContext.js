import { createContext } from 'react';

/** False while the enclosing sheet is still sliding in; true after that and outside sheets. */
export const SheetSettledContext = createContext(true);
