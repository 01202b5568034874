function executeCallable({ functions }, { name, userId, data }) {
  return functions[name].run({ auth: { uid: userId, token: {} }, data });
}

/** Sends requests to `server` (`{ functions, clock }`) and records what happens to them. */
export function createRequestRunner(server) {
  const report = { outcomeCounts: {}, unexpectedErrors: [] };
  const acknowledgedMessageBodies = new Set();

  function recordError({ name, userId, data }, description) {
    report.unexpectedErrors.push(`${name}(${JSON.stringify(data)}) by ${userId}: ${description}`);
  }

  async function getOutcome(request) {
    try {
      await (request.execute ?? executeCallable)(server, request);
      return 'ok';
    } catch (error) {
      if (!error.details?.reason) {
        recordError(request, error.stack);
      }
      return error.details?.reason ?? 'internal';
    }
  }

  /** Returns `ok`, the reason of a domain error, or `internal`. */
  async function sendRequest(request) {
    const outcome = await getOutcome(request);
    const counts = (report.outcomeCounts[request.name] ??= {});
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    if (request.name === 'sendMessage' && outcome === 'ok') {
      acknowledgedMessageBodies.add(request.data.body);
    }
    return outcome;
  }

  /** The client gets no reply and retries. A request that took effect must succeed again. */
  async function sendWithDroppedReply(request) {
    const firstOutcome = await sendRequest(request);
    const retryOutcome = await sendRequest(request);
    if (firstOutcome === 'ok' && retryOutcome !== 'ok') {
      recordError(request, `succeeded, but its retry gave ${retryOutcome}`);
    }
  }

  return { report, acknowledgedMessageBodies, sendRequest, sendWithDroppedReply };
}
