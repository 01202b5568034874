import { createContext } from 'react';

export const QueryRegistryContext = createContext(null);
