/** `npm run build`: installs what is missing and builds the web app. */
import { say, script } from './support/commands.js';
import { installDependencies } from './support/install.js';
import { buildWebApp } from './web/build.js';

await script(async () => {
  await installDependencies();
  await buildWebApp();
  say('The web app in mobile/dist is up to date');
});
