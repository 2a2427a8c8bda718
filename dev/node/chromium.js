const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
    const path =
        process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path)
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    return path;
};

// Skia needs WebGL, which a machine without a GPU gets from the software renderer.
exports.getLaunchOptions = () => ({ executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] });
