/** Prints the result of `command` as JSON on stdout, or its error as one line on stderr with exit code 1. */
export const runCommand = async (command) => {
    try {
        process.stdout.write(`${JSON.stringify(await command(), null, 4)}\n`);
    } catch (error) {
        process.stderr.write(`${error.message.replace(/\s*\n\s*/g, ' ')}\n`);
        process.exitCode = 1;
    }
};
