// The File and Directory API of expo-file-system 57 over node:fs. A test sets `Paths.cache` to a temporary directory.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const Paths = { cache: null };

class Entry {
    constructor(parent, ...names) {
        this.path = path.join(fileURLToPath(parent.uri ?? parent), ...names);
    }

    get uri() {
        return pathToFileURL(this.path).href;
    }

    get exists() {
        return fs.existsSync(this.path);
    }

    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    create({ idempotent = false } = {}) {
        if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
    }
}

export class File extends Entry {
    get size() {
        return fs.statSync(this.path).size;
    }

    create({ overwrite = false } = {}) {
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }

    write(text) {
        fs.writeFileSync(this.path, text);
    }

    text() {
        return fs.promises.readFile(this.path, 'utf8');
    }

    async move(destination, { overwrite = false } = {}) {
        if (destination.exists && !overwrite) throw new Error(`Destination already exists: ${destination.uri}`);
        await fs.promises.rename(this.path, destination.path);
        this.path = destination.path;
    }
}
