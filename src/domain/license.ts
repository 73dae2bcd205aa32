/** The bundled file that lists the licenses. */
export const LICENSES_PATH = 'licenses.json';

/** The license of a library, a typeface or a picture that the app includes. */
export interface License {
  name: string;
  /** An SPDX expression. */
  identifier: string;
  text: string;
}
