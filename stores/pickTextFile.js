import { assertFileSize } from '../transfer/fileSize';

/** Lets her pick a file and reads it, refusing a large one unread. Null when she cancels. */
export const pickTextFile = async (files) => {
    const file = await files.pickFile();
    if (!file) return null;
    assertFileSize(file.size);
    return { name: file.name, text: await file.readText() };
};
