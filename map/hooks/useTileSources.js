import { useMemo } from 'react';

import { useSetting } from '../../storage/recordHooks.js';
import { listTileSources } from '../services/tileSources.js';

export function useTileSources(baseView) {
  const tileUrlOverrides = useSetting('tileUrlOverrides');
  return useMemo(() => listTileSources(baseView, tileUrlOverrides), [baseView, tileUrlOverrides]);
}
