import { createContext, useContext } from 'react';

export const DriversContext = createContext(null);

/** @returns {import('./driverTypes.js').Drivers} */
export function useDrivers() {
  return useContext(DriversContext);
}
