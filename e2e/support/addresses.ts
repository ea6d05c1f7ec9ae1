export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8790);
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_PORT = SERVER_PORT + 1;
