import { postMessage } from '../appChannel.js';
import { appendElement } from '../dom.js';
import { addPressListener } from '../gestures/pointerEvents.js';
import { computeMetersPerPixel } from '../groundScale.js';
import { chooseScaleBar } from '../scaleBar.js';

function isSourceInView({ minZoom = 0, bounds }, { lat, lon }, zoom) {
  if (Math.round(zoom) < minZoom) return false;
  if (!bounds) return true;
  const [[south, west], [north, east]] = bounds;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

function createCreditElement({ text, url }) {
  const element = Object.assign(document.createElement(url ? 'a' : 'span'), {
    textContent: text.replace('© ', '©\u00a0'),
  });
  if (url) {
    element.href = url;
    addPressListener(element, () => postMessage({ type: 'openUrl', url }));
  }
  return element;
}

/** The scale bar and the attribution. */
export function createLegendLayer(parent) {
  const container = appendElement(parent, 'div', 'legend');
  const scaleBar = appendElement(container, 'div', 'scale-bar');
  const attribution = appendElement(container, 'div', 'attribution');
  let shownCreditsKey = null;

  function showCredits(credits) {
    const uniqueCredits = [...new Map(credits.map((credit) => [credit.text, credit])).values()];
    const creditsKey = JSON.stringify(uniqueCredits);
    if (creditsKey === shownCreditsKey) return;
    shownCreditsKey = creditsKey;
    const nodes = uniqueCredits.flatMap((credit) => [' · ', createCreditElement(credit)]);
    attribution.replaceChildren(...nodes.slice(1));
  }

  return {
    render(viewport, { tileSources, units, padding }) {
      const center = viewport.space.convertFromWorld(viewport.center);
      const { text, widthPx } = chooseScaleBar(
        computeMetersPerPixel(center.lat, viewport.zoom),
        units,
      );
      if (scaleBar.textContent !== text) scaleBar.textContent = text;
      scaleBar.style.width = `${Math.round(widthPx)}px`;
      container.style.bottom = `${padding.bottom ?? 0}px`;
      showCredits(
        tileSources
          .filter((source) => isSourceInView(source, center, viewport.zoom))
          .flatMap((source) => source.credits),
      );
    },
  };
}
