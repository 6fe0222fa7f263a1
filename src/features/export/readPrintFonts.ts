import type { ExportFiles } from '@/services/exportFiles';
import { FONT_FILES } from '@/theme/fonts';
import type { PrintFonts } from '@/theme/printStyle';

export async function readPrintFonts(exportFiles: ExportFiles): Promise<PrintFonts> {
  return {
    naskh: await exportFiles.readAssetBase64(FONT_FILES.naskh),
    naskhSemibold: await exportFiles.readAssetBase64(FONT_FILES.naskhSemibold),
    sans: await exportFiles.readAssetBase64(FONT_FILES.sans),
  };
}
