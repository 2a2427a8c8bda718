import { getDocumentAsync } from 'expo-document-picker';

const exportUrls = new Set();

const downloadText = async ({ fileName, text, mimeType }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    exportUrls.add(link.href);
};

const downloadHtml = ({ fileName, html }) =>
    downloadText({ fileName: `${fileName.replace(/\.pdf$/, '')}.html`, text: html, mimeType: 'text/html' });

const pickFile = async () => {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, size, readText: () => file.text() };
};

const clearExports = async () => {
    exportUrls.forEach((url) => URL.revokeObjectURL(url));
    exportUrls.clear();
};

/**
 * Downloads in place of the share sheet. A browser cannot render a PDF file, so `sharePdf` downloads the HTML.
 * @type {import('../../services/files').Files}
 */
export const browserFiles = { shareText: downloadText, sharePdf: downloadHtml, pickFile, clearExports };
