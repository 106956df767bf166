/** Adds what makes an exported web app installable: icons, a manifest and the worker's file list. */
import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import en from '../../mobile/locales/en/home.js';
import ja from '../../mobile/locales/ja/home.js';
import { filesUnder, fingerprint, inProject } from '../support/project.js';

const PAGE_ICONS = [48, 180];
const MANIFEST_ICONS = [192, 512];

async function writeIcons(folder, { icon }) {
  const { generateImageAsync } = await import('@expo/image-utils');
  await mkdir(path.join(folder, 'icons'));
  for (const size of [...PAGE_ICONS, ...MANIFEST_ICONS]) {
    const { source } = await generateImageAsync(
      { projectRoot: inProject('mobile'), cacheType: 'web-icons' },
      { src: inProject('mobile', icon), width: size, height: size, resizeMode: 'cover' },
    );
    await writeFile(path.join(folder, `icons/${size}.png`), source);
  }
}

const shortcut = (id, key) => ({
  name: en[key],
  name_localized: { ja: ja[key] },
  url: `/?open=${id}`,
  icons: [{ src: '/icons/192.png', sizes: '192x192', type: 'image/png' }],
});

const manifestOf = ({ name, web }) => ({
  name,
  short_name: web.shortName ?? name,
  id: '/',
  start_url: '/',
  display: 'standalone',
  shortcuts: [shortcut('expense', 'addExpense'), shortcut('log', 'logToday')],
  theme_color: web.themeColor,
  background_color: web.backgroundColor,
  icons: MANIFEST_ICONS.flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `/icons/${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
});

/** Names the release after its files, in the page and in the service worker. */
export async function stampRelease(folder) {
  const read = (file) => readFile(path.join(folder, file));
  const all = filesUnder(folder);
  const name = `release-${fingerprint(all, folder).slice(0, 16)}`;
  const page = String(await read('index.html')).replace('%RELEASE%', name);
  await writeFile(path.join(folder, 'index.html'), page);

  const files = {};
  for (const file of all.filter((each) => each !== 'worker.js')) {
    const hash = createHash('sha256').update(await read(file));
    files[file === 'index.html' ? '/' : encodeURI(`/${file}`)] = `sha256-${hash.digest('base64')}`;
  }
  const worker = `self.release = ${JSON.stringify({ name, files })};\n${await read('worker.js')}`;
  await writeFile(path.join(folder, 'worker.js'), worker);
}

/** Completes the export in `folder`, taking the name, colours and icon from the app's config. */
export async function makeInstallable(folder) {
  const { getConfig } = await import('expo/config');
  const { exp } = getConfig(inProject('mobile'));
  await writeIcons(folder, exp);
  await writeFile(path.join(folder, 'manifest.json'), JSON.stringify(manifestOf(exp)));
  await stampRelease(folder);
}
