// Gets the tests their programs, or says how to.
const {
  IN_A_CONTAINER,
  commandThatInstalls,
  installCondaPrograms,
  installSystemPrograms,
} = require('./installPrograms');
const { MAY_SKIP, SYSTEM_PROGRAMS } = require('./programs');

/** Each of the others serves only a few checks. */
const ESSENTIAL = ['chromium', 'python3'];

function report(missing, advice) {
  if (missing.length === 0) return;
  const canGoOn = MAY_SKIP && !missing.some((name) => ESSENTIAL.includes(name));
  const outcome = canGoOn ? 'Some checks are skipped' : 'The tests cannot run';
  console.error(`${outcome} without ${missing.join(', ')}. ${advice}`);
  if (!canGoOn) process.exit(1);
}

if (process.platform !== 'linux') {
  console.error(`The tests need Linux. Run:\n  ${IN_A_CONTAINER}`);
  process.exit(1);
}

const missing = installSystemPrograms(Object.keys(SYSTEM_PROGRAMS), 'for the tests');
report(missing, `Run:\n  ${commandThatInstalls(missing)}`);
report(
  installCondaPrograms(),
  'Install micromamba, which fetches them: https://mamba.readthedocs.io',
);
