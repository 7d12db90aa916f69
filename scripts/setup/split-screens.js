import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCRIPTS = '_expo/static/js/web';

/** The router reads every layout at start. Other routes are required only when they are shown. */
const NEEDED_BY_VISITORS = /\(auth\)\/|_layout\.|\+not-found\./;

/** Metro writes each module as `__d(function(){…},id,[ids it requires]);` from the start of a line. */
function readModules(script) {
  return script.split(/^(?=__[dr]\()/m).map((text) => {
    const [, id, required] = /^__d\([^]*\},(\d+),(\[[\d,nul]*\]|\{"[^;]*\})\);\s*$/.exec(text) ?? [];
    return { text, id: id && Number(id), required: Object.values(JSON.parse(required ?? '[]')) };
  });
}

/** What the table of routes requires, less the screens behind sign-in. */
function withoutScreens({ text, required }) {
  const routes = [...text.matchAll(/"(\.\/[^"]+)":\{enumerable:!0,get:\(\)=>r\(d\[(\d+)\]\)\}/g)];
  const screens = routes.filter(([, path]) => !NEEDED_BY_VISITORS.test(path)).map(([, , at]) => Number(at));
  return required.filter((_, at) => !screens.includes(at));
}

/**
 * Moves what only signed-in screens need out of the entry script, into one that the app loads on signing in.
 * Expo's own `asyncRoutes` puts all that any two routes share on the first page, needs the network for each
 * new screen, and shows a blank while React suspends.
 */
export function splitScreens(dist) {
  const files = readdirSync(join(dist, SCRIPTS));
  const read = (file) => readModules(readFileSync(join(dist, SCRIPTS, file), 'utf8'));
  const entry = files.find((file) => file.startsWith('entry-'));
  const modules = read(entry);
  const byId = new Map(
    [...files.filter((file) => file !== entry).flatMap(read), ...modules].map((module) => [
      module.id,
      module,
    ]),
  );

  const first = new Set(
    modules.flatMap(({ text }) => /^__r\((\d+)\)/.exec(text)?.slice(1).map(Number) ?? []),
  );
  for (const id of first)
    for (const next of byId.has(id) ? withoutScreens(byId.get(id)) : []) first.add(next);
  const isLater = ({ id }) => id !== undefined && !first.has(id);
  if (!modules.some(isLater))
    throw new Error('No screens were found: the form of Metro’s output has changed.');

  function write(name, own) {
    const script = own.map(({ text }) => text).join('');
    const file = `${name}-${createHash('md5').update(script).digest('hex')}.js`;
    writeFileSync(join(dist, SCRIPTS, file), script);
    return file;
  }
  rmSync(join(dist, SCRIPTS, entry));
  const page = readFileSync(join(dist, 'index.html'), 'utf8')
    .replace(
      entry,
      write(
        'entry',
        modules.filter((module) => !isLater(module)),
      ),
    )
    .replace(
      '</head>',
      `<meta name="screens" content="/${SCRIPTS}/${write('screens', modules.filter(isLater))}" /></head>`,
    );
  writeFileSync(join(dist, 'index.html'), page);
}
