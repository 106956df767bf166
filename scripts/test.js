/** `npm test`: sets up, then runs every check. `npm test -- backend e2e/a.test.js` runs only those. */
import { StepError, attempt, say, script } from './support/commands.js';
import { installDependencies } from './support/install.js';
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

/** Runs commands in turn, until one fails. */
async function passes(commands, options) {
  for (const command of commands) {
    const { ok, output } = await attempt(command, options);
    if (ok) continue;
    console.error(output);
    return false;
  }
  return true;
}

async function runPart({ part, paths }) {
  say(part.title);
  const started = Date.now();
  const { commands, ...options } = await part.prepare(paths);
  const ok = await passes(commands, { show: !part.quiet, ...options });
  const seconds = Math.round((Date.now() - started) / 1000);
  return { ok, summary: `${part.name.padEnd(9)}${ok ? 'passed' : 'FAILED'} in ${seconds} s` };
}

/** Starts all that the parts need at once, and runs each part when its own needs are met. */
async function runInTurn(choices) {
  const needsOf = ({ part }) => part.needs ?? [];
  const setUps = new Map([...new Set(choices.flatMap(needsOf))].map((need) => [need, need()]));
  // A failure is reported by the first part that waits for it.
  Promise.allSettled(setUps.values());
  const results = [];
  for (const choice of choices) {
    await Promise.all(needsOf(choice).map((need) => setUps.get(need)));
    results.push(await runPart(choice));
  }
  return results;
}

await script(async () => {
  const chosen = choose(process.argv.slice(2));
  await installDependencies();

  // Set-up and the quiet parts each use one core at most, so they run beside the others.
  const quiet = chosen.filter(({ part }) => part.quiet);
  const printing = chosen.filter(({ part }) => !part.quiet);
  const [quietResults, printedResults] = await Promise.all([
    Promise.all(quiet.map(runPart)),
    runInTurn(printing),
  ]);
  const results = [...quietResults, ...printedResults];

  console.log(`\n${results.map(({ summary }) => summary).join('\n')}`);
  if (!results.every(({ ok }) => ok)) process.exitCode = 1;
});
