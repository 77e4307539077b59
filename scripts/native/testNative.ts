/** Checks the C++ core and the phone host natively. Needs clang 19 and JavaScriptCore. */
import { runSteps } from '../support/runSteps';
import { runFuzzers } from './fuzzers';
import { runNitroContract } from './nitroContract';
import { ADDRESS_SANITIZER_FLAGS, runUnitTests, THREAD_SANITIZER_FLAGS } from './sanitizers';
import { checkFormat, checkTidy } from './staticChecks';

void runSteps({
    format: checkFormat,
    tidy: checkTidy,
    asan: () => runUnitTests('unit-tests-asan', ADDRESS_SANITIZER_FLAGS),
    tsan: () => runUnitTests('unit-tests-tsan', THREAD_SANITIZER_FLAGS),
    fuzz: runFuzzers,
    nitro: runNitroContract,
});
