import { createContext, useContext } from 'react';

/** `updatedAt` is ready to show, such as `13:20`. */
export type Connection = { offline: boolean; updatedAt?: string };

export const ConnectionContext = createContext<Connection>({ offline: false });

export const useOffline = () => useContext(ConnectionContext).offline;
