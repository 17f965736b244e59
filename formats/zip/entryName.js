// Bytes 128 to 255 of code page 437, the default encoding of entry names (APPNOTE appendix D).
const CP437_HIGH_CHARACTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

const utf8Decoder = new TextDecoder();

function decodeCp437(bytes) {
  return Array.from(bytes, (byte) =>
    byte < 128 ? String.fromCharCode(byte) : CP437_HIGH_CHARACTERS[byte - 128],
  ).join('');
}

/**
 * Many tools write UTF-8 without setting its flag, so the bytes decide. Some Windows tools write
 * backslashes as separators.
 */
export function decodeEntryName(bytes) {
  const utf8Name = utf8Decoder.decode(bytes);
  const name = utf8Name.includes('\ufffd') ? decodeCp437(bytes) : utf8Name;
  return name.replace(/\\/g, '/').replace(/^(\.\/)+/, '');
}

/** Directories, and the metadata files that macOS and Windows add. */
export function isIgnoredEntry(name) {
  return /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$|$)/.test(name);
}
