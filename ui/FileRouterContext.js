import { createContext, useContext } from 'react';

import { useDrivers } from '../drivers/DriversContext.js';

/** Holds the function that identifies an InputFile and opens the screen that imports it. */
export const FileRouterContext = createContext(null);

/** Returns the function that lets the user pick a file to import. It rejects for an unsupported one. */
export function useFilePicker() {
  const { filePicker } = useDrivers();
  const routeFile = useContext(FileRouterContext);
  return async function pickAndRouteFile() {
    const file = await filePicker.pickFile();
    if (file) await routeFile(file);
  };
}
