import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { useDrivers } from '../drivers/DriversContext.js';
import { BASE_VIEWS } from '../formats/records.js';
import { useSetting } from '../storage/recordHooks.js';
import AppText from '../ui/AppText.js';
import ModalScreen from '../ui/ModalScreen.js';
import { colors, spacing } from '../ui/theme.js';
import CreditRow from './components/CreditRow.js';
import SettingsSection from './components/SettingsSection.js';

const PRIVACY_PARAGRAPHS = [
  'Groundsheet has no account and no server. Your overlays, waypoints and position stay on this phone unless you share them.',
  'To draw the base map, the app asks a tile server for the area on screen. That server sees the area and your internet address.',
  'On an iPhone, your own iCloud or computer backup includes the app’s data. On Android, the app is left out of cloud backups.',
];

const DATA_CREDITS = [
  { text: 'Town names from GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    text: 'Declination from the World Magnetic Model (NOAA and BGS)',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  { text: 'Parks, peaks and landmarks in search are model-compiled and approximate' },
  { text: 'Leaflet, BSD licence', url: 'https://leafletjs.com' },
  { text: 'PDF.js, Apache licence', url: 'https://mozilla.github.io/pdf.js/' },
  { text: 'Inter typeface, Open Font License', url: 'https://rsms.me/inter/' },
  { text: 'Ionicons, MIT licence', url: 'https://ionic.io/ionicons' },
];

export default function AboutModal() {
  const { system, listTileSources } = useDrivers();
  const overrides = useSetting('tileUrlOverrides');
  const tileCredits = BASE_VIEWS.flatMap((baseView) =>
    listTileSources(baseView, overrides),
  ).flatMap((source) => source.credits);
  const creditUrls = new Map([...tileCredits, ...DATA_CREDITS].map(({ text, url }) => [text, url]));

  return (
    <ModalScreen title="About" closeIcon="chevron-back" closeLabel="Back">
      <ScrollView>
        <View style={styles.heading}>
          <Image aria-hidden source={require('../assets/splash-icon.png')} style={styles.logo} />
          <AppText variant="title">Groundsheet</AppText>
          <AppText color={colors.textMuted}>Version {system.getAppVersion()}</AppText>
        </View>
        <SettingsSection title="What leaves your phone">
          {PRIVACY_PARAGRAPHS.map((paragraph) => (
            <AppText key={paragraph} color={colors.textMuted} style={styles.paragraph}>
              {paragraph}
            </AppText>
          ))}
        </SettingsSection>
        <SettingsSection title="Credits">
          {[...creditUrls].map(([text, url]) => (
            <CreditRow key={text} text={text} url={url} onOpenUrl={system.openUrl} />
          ))}
        </SettingsSection>
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', marginBottom: spacing.large },
  logo: { width: 112, height: 112 },
  paragraph: { paddingHorizontal: spacing.page, marginBottom: spacing.small },
});
