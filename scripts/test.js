/** `npm test`: sets up, then runs every check. `npm test -- backend e2e/a.test.js` runs only those. */
import { StepError, attempt, say, script } from './support/commands.js';
import { installDependencies, setUpSqlite } from './support/install.js';
import { PARTS } from './test/parts.js';

const covers = (part, path) => path.startsWith(`${part.name}/`);

/** The parts that the arguments name, each with the paths that it is limited to. */
function choose(wanted) {
  const unknown = wanted.find((word) => !PARTS.some((p) => p.name === word || covers(p, word)));
  if (unknown) {
    const names = PARTS.map(({ name }) => name).join(', ');
    throw new StepError(`"${unknown}" is neither a test's path nor a part: ${names}.`);
  }
  return PARTS.flatMap((part) => {
    if (wanted.length === 0 || wanted.includes(part.name)) return { part, paths: [part.name] };
    const paths = wanted.filter((word) => covers(part, word));
    return paths.length > 0 ? { part, paths } : [];
  });
}

async function runPart({ part, paths }) {
  say(part.title);
  const started = Date.now();
  const { command, ...options } = await part.prepare(paths);
  const { ok, output } = await attempt(command, { show: !part.quiet, ...options });
  if (!ok) console.error(output);
  const seconds = Math.round((Date.now() - started) / 1000);
  return { ok, summary: `${part.name.padEnd(9)}${ok ? 'passed' : 'FAILED'} in ${seconds} s` };
}

await script(async () => {
  const chosen = choose(process.argv.slice(2));
  await installDependencies();

  // Quiet parts mostly keep one core busy, so they run together; the others use every core.
  const quiet = chosen.filter(({ part }) => part.quiet);
  const [, ...results] = await Promise.all([setUpSqlite(), ...quiet.map(runPart)]);
  for (const choice of chosen.filter(({ part }) => !part.quiet)) {
    results.push(await runPart(choice));
  }

  console.log(`\n${results.map(({ summary }) => summary).join('\n')}`);
  if (!results.every(({ ok }) => ok)) process.exitCode = 1;
});
