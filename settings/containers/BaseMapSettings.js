import { useEffect, useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { formatByteCount } from '../../formats/byteSize.js';
import { getTileHostName, validateTileUrlTemplate } from '../../formats/tileUrlTemplate.js';
import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import { BASE_VIEW_OPTIONS } from '../../ui/baseViewOptions.js';
import ListRow from '../../ui/ListRow.js';
import { useDialogs } from '../../ui/useDialogs.js';
import SettingsSection from '../components/SettingsSection.js';

export default function BaseMapSettings() {
  const { tileCache } = useDrivers();
  const { updateSettings } = useRecordStore();
  const { chooseOption, confirm, promptText, runWithProgress, showError } = useDialogs();
  const overrides = useSetting('tileUrlOverrides');
  const [cacheByteCount, setCacheByteCount] = useState(null);
  const customCount = Object.values(overrides).filter(Boolean).length;

  useEffect(() => {
    tileCache.getByteCount().then(setCacheByteCount, showError);
  }, [tileCache, showError]);

  async function handleClearCache() {
    const isConfirmed = await confirm({
      title: 'Clear the tile cache?',
      message:
        'Without a signal, the base map will be blank until you have viewed it online again. Your overlays are not affected.',
      confirmLabel: 'Clear cache',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithProgress({ title: 'Clearing the cache', isCancellable: false }, () =>
      tileCache.clear(),
    );
    setCacheByteCount(await tileCache.getByteCount());
  }

  async function handleEditSource() {
    const option = await chooseOption({
      title: 'Tile sources',
      message: 'Use your own tile server for a view.',
      options: BASE_VIEW_OPTIONS.map(({ value, label, icon }) => ({
        value: { baseView: value, label },
        label,
        icon,
        subtitle: overrides[value] ? getTileHostName(overrides[value]) : 'Standard',
      })),
    });
    if (!option) return;
    const { baseView, label } = option;
    const text = await promptText({
      title: `${label} tiles`,
      label: 'Tile URL',
      hint: 'Include {z}, {x} and {y}. Leave it empty for the standard source.',
      placeholder: 'https://example.com/{z}/{x}/{y}.png',
      initialValue: overrides[baseView],
      autoCapitalize: 'none',
      autoCorrect: false,
      validate: (value) => (value === '' ? null : validateTileUrlTemplate(value).error),
    });
    if (text === null) return;
    const template = text === '' ? undefined : validateTileUrlTemplate(text).template;
    await updateSettings({ tileUrlOverrides: { ...overrides, [baseView]: template } });
  }

  return (
    <SettingsSection title="Base map">
      <ListRow
        icon="server-outline"
        title="Tile sources"
        subtitle={customCount > 0 ? `${customCount} custom` : 'Standard'}
        onPress={handleEditSource}
      />
      <ListRow
        icon="cloud-download-outline"
        title="Clear tile cache"
        subtitle="Areas kept for use offline"
        value={cacheByteCount === null ? '…' : formatByteCount(cacheByteCount)}
        onPress={handleClearCache}
      />
    </SettingsSection>
  );
}
