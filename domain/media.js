export const PNG_MIME_TYPE = 'image/png';
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
