import { useEffect, useMemo } from 'react';
import { useDrivers } from '../drivers/DriversContext.js';
import { createLocationService } from './createLocationService.js';
import { LocationServiceContext } from './locationHooks.js';

export default function LocationStateProvider({ children }) {
  const drivers = useDrivers();
  const service = useMemo(() => createLocationService(drivers), [drivers]);
  useEffect(() => service.followForeground(), [service]);
  return <LocationServiceContext value={service}>{children}</LocationServiceContext>;
}
