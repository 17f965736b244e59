import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import DesktopPreview from './frame/DesktopPreview.js';
import PhonePreview from './frame/PhonePreview.js';

const MIN_DESKTOP_WIDTH = 600;

// As on a phone, an inactive tab is then not drawn.
enableScreens();

const isDesktop = window.parent === window && window.innerWidth >= MIN_DESKTOP_WIDTH;

registerRootComponent(isDesktop ? DesktopPreview : PhonePreview);
