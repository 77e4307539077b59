/** Writes the C++ side of the protocol from its TypeScript definition. */
import { COMMAND_LAYOUTS } from '@engine/protocol/commands';
import { ENUMS } from '@engine/protocol/enums';
import { EVENT_LAYOUTS } from '@engine/protocol/events';
import { type Field, type MessageLayout, NONE } from '@engine/protocol/fields';
import { FILE_LIMITS, JOB_ERRORS, JOB_LAYOUTS } from '@engine/protocol/jobs';
import * as limits from '@engine/protocol/limits';
import { RECORDER_CONSTANTS } from '@engine/protocol/recorder';
import { STATUS_LENGTH, STATUS_OFFSETS } from '@engine/protocol/status';
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'modules/audio-engine/cpp/generated/Protocol.hpp';
const CPP_TYPES = { integer: 'int', float: 'float', double: 'double', boolean: 'bool' };

function capitalizeWord(word: string): string {
    return word[0].toUpperCase() + word.slice(1);
}

function formatConstantName(name: string): string {
    return `k${name.toLowerCase().split('_').map(capitalizeWord).join('')}`;
}

function getCppType(field: Field): string {
    return field.kind === 'enum' ? field.name : CPP_TYPES[field.kind];
}

function getRange(field: Field): [number, number] {
    if (field.kind === 'enum') return [0, ENUMS[field.name].length - 1];
    return field.kind === 'boolean' ? [0, 1] : [field.min, field.max];
}

function formatMessage(type: string, layout: MessageLayout, opcode: number): string {
    const fields = Object.entries(layout);
    return [
        `struct ${capitalizeWord(type)} {`,
        `    static constexpr int kOpcode = ${opcode};`,
        `    static constexpr int kFieldCount = ${fields.length};`,
        ...fields.map(([name, field]) => `    ${getCppType(field)} ${name}{};`),
        '    template <typename Visitor> void visitFields([[maybe_unused]] Visitor&& visit) {',
        ...fields.map(([name, field]) => `        visit(${name}, ${getRange(field).join(', ')});`),
        '    }',
        '};',
    ].join('\n');
}

/** The variant's alternative index equals the message's opcode. */
function formatMessages(
    namespace: string,
    variantName: string,
    layouts: Record<string, MessageLayout>,
): string {
    const entries = Object.entries(layouts);
    const alternatives = entries.map(([type]) => `\n    ${namespace}::${capitalizeWord(type)}`);
    return [
        `namespace ${namespace} {`,
        ...entries.map(([type, layout], opcode) => formatMessage(type, layout, opcode)),
        `} // namespace ${namespace}`,
        `using ${variantName} = std::variant<${alternatives.join(',')}>;`,
    ].join('\n\n');
}

const constants = Object.entries({
    ...limits,
    ...FILE_LIMITS,
    ...RECORDER_CONSTANTS,
    NONE,
    STATUS_LENGTH,
}).map(([name, value]) => `inline constexpr int ${formatConstantName(name)} = ${value};`);
const enums = Object.entries({ ...ENUMS, JobError: JOB_ERRORS }).map(
    ([name, values]) =>
        `enum class ${name} : std::uint8_t { ${values.map(capitalizeWord).join(', ')} };`,
);
const statusOffsets = Object.entries(STATUS_OFFSETS).map(
    ([name, offset]) => `inline constexpr int k${capitalizeWord(name)} = ${offset};`,
);

const sections = [
    '// Generated from modules/audio-engine/src/protocol by `npm run engine:build`. Do not edit.',
    '#pragma once',
    '#include <cstdint>\n#include <variant>',
    'namespace beatslate {',
    constants.join('\n'),
    enums.join('\n'),
    `namespace status {\n${statusOffsets.join('\n')}\n} // namespace status`,
    formatMessages('command', 'Command', COMMAND_LAYOUTS),
    formatMessages('event', 'Event', EVENT_LAYOUTS),
    formatMessages('job', 'JobArguments', JOB_LAYOUTS),
    '} // namespace beatslate',
];
writeFileSync(OUTPUT_PATH, `${sections.join('\n\n')}\n`);
