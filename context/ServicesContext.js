import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../services/services').Services} */
export const useServices = () => useContext(ServicesContext);
