const failOnConsole = require('jest-fail-on-console');

// A call to `console.error` or `console.warn` fails the running test.
failOnConsole();
