// pdf.js drops content that it cannot parse and still resolves the render, with stopAtErrors too.
// Its console warning is the only report of that.

const SKIPPED_CONTENT_PATTERN =
  /getOperatorList - ignoring (errors|XObject)|getContentStream - ignoring|Unable to decode image|Invalid stream/;

/** Runs `render`, and resolves to whether pdf.js skipped any content during it. */
export async function detectSkippedContent(render) {
  const { warn } = console;
  let hasSkippedContent = false;
  console.warn = (message) => {
    hasSkippedContent ||= SKIPPED_CONTENT_PATTERN.test(message);
    warn(message);
  };
  try {
    await render();
  } finally {
    console.warn = warn;
  }
  return hasSkippedContent;
}
