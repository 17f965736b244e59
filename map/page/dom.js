const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function appendElement(parent, tagName, className) {
  const element = parent.appendChild(document.createElement(tagName));
  element.className = className;
  return element;
}

export function appendSvgElement(parent, tagName, className) {
  const element = parent.appendChild(document.createElementNS(SVG_NAMESPACE, tagName));
  element.setAttribute('class', className);
  return element;
}

export function moveElement(element, { x, y }) {
  element.style.transform = `translate(${x}px, ${y}px)`;
}

/**
 * Makes `viewsById` hold one view for each of `items`, and returns the views in the items' order.
 * A view has an `element` and can have a `dispose` function.
 */
export function reconcileViews(viewsById, items, createView) {
  const ids = new Set(items.map((item) => item.id));
  for (const [id, view] of viewsById) {
    if (ids.has(id)) continue;
    view.dispose?.();
    view.element.remove();
    viewsById.delete(id);
  }
  return items.map((item) => {
    if (!viewsById.has(item.id)) viewsById.set(item.id, createView(item));
    return viewsById.get(item.id);
  });
}
