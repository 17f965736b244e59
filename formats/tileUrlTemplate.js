const MAX_TEMPLATE_LENGTH = 2000;
const REQUIRED_PLACEHOLDERS = ['{z}', '{x}', '{y}'];
// {s} is a subdomain, {r} a high-resolution suffix and {-y} a row counted from the south (TMS).
const KNOWN_PLACEHOLDER_PATTERN = /\{(z|x|y|-y|s|r)\}/g;
const HOST_PATTERN = /^https:\/\/(?:[^/?#@]*@)?((?:\{s\})?[\p{L}\d._-]+)(?::\d+)?(?:[/?]|$)/u;

// Browsers percent-encode the braces of a copied address, and keyboards capitalise its start.
function normalizeTemplate(text) {
  return text
    .trim()
    .replace(/%7B([\w-]+)%7D/gi, '{$1}')
    .replace(/\$?\{([\w-]+)\}/g, (_match, name) => `{${name.toLowerCase()}}`)
    .replace(/\{zoom\}/g, '{z}')
    .replace(/^https?:/i, (scheme) => scheme.toLowerCase());
}

function findAddressError(template) {
  if (template.length > MAX_TEMPLATE_LENGTH) return 'The address is too long.';
  if (template.startsWith('http://')) return 'Use https://. Phones block unencrypted addresses.';
  if (!template.startsWith('https://')) return 'The address must start with https://';
  if (/\s/.test(template)) return 'The address cannot contain spaces.';
  return HOST_PATTERN.test(template) ? null : 'The address needs a server name after https://';
}

function findPlaceholderError(template) {
  const unknownText = template.replace(KNOWN_PLACEHOLDER_PATTERN, '').match(/\{[^{}]*\}|[{}]/);
  if (unknownText) return `Replace ${unknownText[0]} with its value, or remove it.`;
  const northUpTemplate = template.replace('{-y}', '{y}');
  const missingNames = REQUIRED_PLACEHOLDERS.filter((name) => !northUpTemplate.includes(name));
  return missingNames.length > 0 ? `The address must contain ${missingNames.join(', ')}.` : null;
}

/** @returns {{ template: string } | { error: string }} */
export function validateTileUrlTemplate(text) {
  const template = normalizeTemplate(text);
  const error = findAddressError(template) ?? findPlaceholderError(template);
  return error ? { error } : { template };
}

export function createTileUrl(template, { z, x, y }) {
  const values = { z, x, y, '-y': 2 ** z - 1 - y, s: 'a', r: '' };
  return template.replace(KNOWN_PLACEHOLDER_PATTERN, (_match, name) => values[name]);
}

/** Returns the server name alone: the rest of a template can hold an API key. */
export function getTileHostName(template) {
  return HOST_PATTERN.exec(template)?.[1].replace('{s}.', '') ?? '';
}
