/** How requests are read: the limits on a body, and checks by the schemas that forms use. */
import { checkInput } from '@couple-wallet/core/fields';
import { Problem } from '@couple-wallet/core/problem';
import * as z from 'zod/mini';

export const BODY_LIMIT = 256 * 1024;
const DEEPEST_NESTING = 8;

const nestsDeeperThan = (levels, value) =>
  value !== null &&
  typeof value === 'object' &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner)));

/** A number in a query string. */
export const queryNumber = (schema) => z.optional(z.pipe(z.coerce.number(), schema));

/** Sets the app's body parsers and its validator. */
export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') return done(null, undefined);
    parseJson(request, text, (error, body) => {
      if (error) return done(new Problem('bad_json', 'The body is not valid JSON'));
      const { deepestNesting = DEEPEST_NESTING } = request.routeOptions.config;
      if (!nestsDeeperThan(deepestNesting, body)) return done(null, body);
      done(new Problem('too_deep', `The body nests more than ${deepestNesting} levels deep`));
    });
  });
  // HTTP clients label even an empty body, each in their own way.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(bytes.length > 0 ? new Problem('bad_content_type', 'Send the body as JSON') : null),
  );

  app.setValidatorCompiler(({ schema }) => {
    let compiled;
    return (input) => {
      const { value, problems } = checkInput((compiled ??= z.compile(schema)), input ?? {});
      return problems.length > 0 ? { error: problems[0] } : { value };
    };
  });
}
