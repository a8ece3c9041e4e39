import os from 'node:os';
import path from 'node:path';

export const HOST = '127.0.0.1';
/** A run uses this port and the next one. Runs with different ports share nothing. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8760);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://${HOST}:${API_PORT}`;
export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const TEMPORARY_DIRECTORY = path.join(os.tmpdir(), `gavelpaw-e2e-${API_PORT}`);

/** The run's own database, on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = `/gavelpaw_e2e_${API_PORT}`;
  return url.href;
}
