const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
    const path =
        process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path)
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    return path;
};

// Software rendering behaves the same on every machine. Skia still needs WebGL, which SwiftShader provides.
exports.getLaunchOptions = () => ({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--enable-unsafe-swiftshader'],
});
