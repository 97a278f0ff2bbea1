import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The services that the entry point handed to App. See services/interfaces.js. */
export const useServices = () => useContext(ServicesContext);
