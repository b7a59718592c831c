// Real processes can be starved on a shared machine. The first failure is still printed.
if (process.env.CI) jest.retryTimes(2, { logErrorsBeforeRetry: true });
