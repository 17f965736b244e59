import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';

const PAGES_URL = new URL('../help/pages/', import.meta.url);
const OUTPUT_URL = new URL('../help/generated/', import.meta.url);

/** Bundles the Markdown pages as one JSON object, keyed by file name, which Metro can import. */
export async function buildHelpPages() {
  const pages = {};
  for (const fileName of await readdir(PAGES_URL)) {
    pages[fileName.replace(/\.md$/, '')] = await readFile(new URL(fileName, PAGES_URL), 'utf8');
  }
  await mkdir(OUTPUT_URL, { recursive: true });
  await writeFile(new URL('helpPages.json', OUTPUT_URL), JSON.stringify(pages));
}
