import { registerRootComponent } from 'expo';

import DesktopPreview from './frame/DesktopPreview.js';
import PhonePreview from './frame/PhonePreview.js';

const MIN_DESKTOP_WIDTH = 600;

const isDesktop = window.parent === window && window.innerWidth >= MIN_DESKTOP_WIDTH;

registerRootComponent(isDesktop ? DesktopPreview : PhonePreview);
