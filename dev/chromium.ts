import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MESA_EGL_MANIFEST = '/usr/share/glvnd/egl_vendor.d/50_mesa.json';
const MESA_ARGUMENTS = ['--use-gl=angle', '--use-angle=gles-egl', '--ignore-gpu-blocklist', '--enable-gpu'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

/** Prefers Mesa, which is faster than SwiftShader and has a phone's half precision, unless `CHROMIUM_RENDERER=default`. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath = findChromium();
  if (process.env.CHROMIUM_RENDERER === 'default' || !existsSync(MESA_EGL_MANIFEST)) return { executablePath };
  return { executablePath, args: MESA_ARGUMENTS, env: { ...process.env, EGL_PLATFORM: 'surfaceless' } };
}
