// Messages of the browser and of libraries that the app's code does not cause.
const IGNORED_PATTERNS = [
  /^Failed to load resource/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
  /@firebase\/firestore/,
];

/** Returns an array that receives the page's uncaught errors, console errors and warnings. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(`Uncaught ${error.stack ?? error.message}`));
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_PATTERNS.some(pattern => pattern.test(text))) {
      problems.push(`console ${message.type()}: ${text}`);
    }
  });
  return problems;
}
