import { createContext, useContext } from 'react';

export const FileRouterContext = createContext(null);

/**
 * @returns {(file: import('../drivers/driverTypes.js').InputFile) => Promise<void>} Identifies the
 *   file by its content and opens the screen that imports it. Rejects for an unsupported file.
 */
export function useFileRouter() {
  return useContext(FileRouterContext);
}
