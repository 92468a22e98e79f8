// A test fails when it logs a warning or an error.
require('jest-fail-on-console')();
