export const PRINT_ENDPOINT_PATH = '/print-pdf';
