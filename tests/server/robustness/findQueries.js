import { parseSync, traverse } from '@babel/core';

const CONSTRAINT_NAMES = ['where', 'orderBy'];
const PARSER_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };

/** Returns `where` for both `where(...)` and `query.where(...)`. */
function getCalleeName({ node: { callee } }) {
  return callee.property?.name ?? callee.name;
}

/** Returns undefined for a value that is only known at run time. */
function getConstantValue(path) {
  return path?.evaluate().value;
}

function getCollectionId(call) {
  const segment = call.get('arguments').at(-1);
  const text = segment.node.quasis?.at(-1).value.cooked ?? getConstantValue(segment);
  return text?.split('/').at(-1);
}

function addConstraint(query, call) {
  const name = call.isCallExpression() && getCalleeName(call);
  if (!query || !CONSTRAINT_NAMES.includes(name)) {
    return query;
  }
  const [field, option] = call.get('arguments').slice(0, 2).map(getConstantValue);
  return {
    ...query,
    constraints: [...query.constraints, { name, field, option, node: call.node }],
  };
}

/** Follows an expression through constants and function returns to `{ collectionId, constraints }`. */
function resolveQuery(path, returnsByFunctionName) {
  const resolve = nextPath => nextPath?.node && resolveQuery(nextPath, returnsByFunctionName);
  if (path.isIdentifier()) {
    const declaration = path.scope.getBinding(path.node.name)?.path;
    return declaration?.isVariableDeclarator() ? resolve(declaration.get('init')) : null;
  }
  if (!path.isCallExpression()) {
    return null;
  }
  const name = getCalleeName(path);
  if (name === 'collection' || name === 'collectionGroup') {
    const queryScope = name === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP';
    return { collectionId: getCollectionId(path), queryScope, constraints: [] };
  }
  if (path.get('callee').isMemberExpression()) {
    return addConstraint(resolve(path.get('callee.object')), path);
  }
  if (name === 'query') {
    const [base, ...constraints] = path.get('arguments');
    return constraints.reduce(addConstraint, resolve(base));
  }
  const returned = returnsByFunctionName.get(name);
  // Removing the entry while it is being resolved ends the recursion of a recursive function.
  const otherReturns = new Map(returnsByFunctionName);
  otherReturns.delete(name);
  return returned?.node && resolveQuery(returned, otherReturns);
}

function parseSources(codeByPath) {
  const calls = [];
  const returnsByFunctionName = new Map();
  for (const [filePath, code] of Object.entries(codeByPath)) {
    traverse(parseSync(code, PARSER_OPTIONS), {
      CallExpression(path) {
        calls.push({ path, location: `${filePath}:${path.node.loc.start.line}` });
      },
      FunctionDeclaration(path) {
        const lastStatement = path.get('body.body').at(-1);
        if (lastStatement?.isReturnStatement()) {
          returnsByFunctionName.set(path.node.id.name, lastStatement.get('argument'));
        }
      },
    });
  }
  return { calls, returnsByFunctionName };
}

/**
 * Finds the Firestore queries of both SDKs in source code, without running it. A query that is
 * extended in the same expression is listed only in its final form. `unresolvedLocations` lists
 * each `where` or `orderBy` call that belongs to no query that was found.
 */
export function findQueries(codeByPath) {
  const { calls, returnsByFunctionName } = parseSources(codeByPath);
  const queries = calls
    .filter(({ path }) => path.key !== 'object')
    .map(({ path, location }) => ({ location, ...resolveQuery(path, returnsByFunctionName) }))
    .filter(query => query.constraints?.length > 0);
  const resolvedNodes = new Set(
    queries.flatMap(query => query.constraints.map(({ node }) => node)),
  );
  const unresolvedLocations = calls
    .filter(({ path }) => CONSTRAINT_NAMES.includes(getCalleeName(path)))
    .filter(({ path }) => !resolvedNodes.has(path.node))
    .map(({ location }) => location);
  return { queries, unresolvedLocations };
}
