import {
    compileSources,
    CORE_DIRECTORY,
    CORE_FLAGS,
    listCppSources,
    runCompiler,
} from './compileCpp';

const WEB_HOST_DIRECTORY = 'modules/audio-engine/web';
const TARGET_FLAGS = [
    '--target=wasm32-wasi',
    '-O3',
    '-flto',
    '-msimd128',
    '-mbulk-memory',
    '-mnontrapping-fptoint',
    '-fno-exceptions',
    '-fno-rtti',
];

async function buildWasm() {
    const sourcePaths = [...listCppSources(CORE_DIRECTORY), ...listCppSources(WEB_HOST_DIRECTORY)];
    const objectPaths = await compileSources(sourcePaths, [
        ...TARGET_FLAGS,
        ...CORE_FLAGS,
        '-DNDEBUG',
    ]);
    await runCompiler([
        ...TARGET_FLAGS,
        '-mexec-model=reactor',
        '-Wl,--strip-all,--stack-first,-z,stack-size=1048576',
        // Loop strength reduction adds variables that browsers spill. Emscripten disables it too.
        '-Wl,-mllvm,-disable-lsr',
        // 2 GB, so that every pointer is positive in JavaScript.
        '-Wl,--max-memory=2147483648',
        ...objectPaths,
        '-o',
        `${WEB_HOST_DIRECTORY}/engine.wasm`,
    ]);
}

void buildWasm();
