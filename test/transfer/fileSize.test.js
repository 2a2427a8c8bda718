import { MAX_FILE_BYTES } from '../../constants/limits';
import { assertFileSize } from '../../transfer/fileSize';
import { captureUserMessage } from './support/errors';

test('accepts a file of exactly the maximum size', () => {
    expect(() => assertFileSize(MAX_FILE_BYTES)).not.toThrow();
});

test('rejects a larger file and names the limit', () => {
    expect(captureUserMessage(() => assertFileSize(MAX_FILE_BYTES + 1))).toContain('over 50 MB');
});
