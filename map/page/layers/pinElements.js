import { car, cube, fish, flag, golf, location } from 'ionicons/icons';

import { symbolStyles } from '../../../ui/theme.js';
import { appendElement } from '../dom.js';

const ICON_URIS = { car, cube, fish, flag, golf, location };

export function fillPinElement(element, { id, name, symbol }) {
  element.replaceChildren();
  element.className = 'pin';
  element.ariaLabel = name;
  element.dataset.waypointId = id;
  const head = appendElement(element, 'span', 'pin-head');
  head.style.backgroundColor = symbolStyles[symbol].color;
  const icon = appendElement(head, 'img', 'pin-icon');
  Object.assign(icon, { src: ICON_URIS[symbolStyles[symbol].icon], alt: '' });
  appendElement(element, 'span', 'pin-name').textContent = name;
}

export function fillClusterElement(element, { count, countText }) {
  element.replaceChildren();
  element.className = 'cluster';
  element.ariaLabel = `${count} waypoints`;
  appendElement(element, 'span', 'cluster-count').textContent = countText;
}
